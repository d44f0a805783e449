import { useTranslation } from 'react-i18next';
import { Badge, LiveBadge } from '../../../components';
import { getDisplayStatus } from '../status';

const TONE_BY_STATUS = { draft: 'info', open: 'success', cancelled: 'danger' };

/** @param {{tournament: import('../../../api/generated/types').TournamentSummary}} props */
const TournamentStatusBadge = ({ tournament }) => {
  const { t } = useTranslation('tournaments');
  const status = getDisplayStatus(tournament);
  return status === 'running' ? (
    <LiveBadge />
  ) : (
    <Badge label={t(`statuses.${status}`)} tone={TONE_BY_STATUS[status]} />
  );
};

export default TournamentStatusBadge;
