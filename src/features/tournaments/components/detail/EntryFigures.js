import { useTranslation } from 'react-i18next';
import { useGetStandingsQuery } from '../../../../api';
import { StatStrip, Text } from '../../../../components';
import { formatDay, formatTime, toDate } from '../../../../utils/dates';
import { useCurrentClub } from '../../../clubs/hooks';
import useLiveRefetch from '../../../live/useLiveRefetch';
import { getLaneNumber } from '../../labels';
import { isUpcoming } from '../../status';

/**
 * The relay and lane of a confirmed entry, with its start time until it has a rank.
 *
 * @param {{entry: import('../../../../api/generated/types').Registration}} props
 */
const EntryFigures = ({ entry, tournament }) => {
  const { t } = useTranslation('tournaments');
  const { timezone } = useCurrentClub();
  const standingsQuery = useGetStandingsQuery(
    { tournamentId: tournament.id },
    { skip: !tournament.hasScores },
  );
  useLiveRefetch(standingsQuery, tournament.id);
  const standing = standingsQuery.currentData?.rows.find(row => row.userId === entry.user.id);
  const { assignment, division } = entry;
  // A bracket decides the final ranks, so the standings are only its qualification.
  const rankLabel = t(tournament.format === 'bracket' ? 'entry.qualificationRank' : 'entry.rank');

  const stats = [
    assignment && { label: t('entry.relay'), value: assignment.relayNumber },
    assignment && {
      label: t('entry.lane'),
      value: getLaneNumber(assignment.laneName) ?? assignment.laneName,
    },
    assignment &&
      !standing?.rank && {
        label: formatDay(toDate(assignment.start, timezone), timezone),
        value: formatTime(assignment.start, timezone),
      },
    standing?.rank && { label: rankLabel, value: standing.rank, color: 'accentText' },
    !assignment &&
      division &&
      standing?.divisionRank && { label: division, value: standing.divisionRank },
  ].filter(Boolean);

  if (stats.length > 0) {
    return <StatStrip stats={stats} />;
  }
  return isUpcoming(tournament) ? (
    <Text variant="bodySmall" color="textMuted">
      {t('entry.noLaneYet')}
    </Text>
  ) : null;
};

export default EntryFigures;
