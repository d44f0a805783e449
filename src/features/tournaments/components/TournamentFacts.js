import { useTranslation } from 'react-i18next';
import { DetailRow, ListGroup } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { formatFee } from '../labels';

/** @param {{tournament: import('../../../api/generated/types').TournamentSummary}} props */
const TournamentFacts = ({ tournament, club }) => {
  const { t } = useTranslation('tournaments');

  return (
    <ListGroup>
      <DetailRow label={t('fields.venue')} value={tournament.venue} />
      <DetailRow label={t('fields.fee')} value={formatFee(tournament.feeCents, club)} />
      <DetailRow
        label={t('fields.deadline')}
        value={formatDateTime(tournament.registrationDeadline, club.timezone)}
      />
      <DetailRow
        label={t('fields.capacity')}
        value={t('athletes', { count: tournament.capacity })}
      />
      <DetailRow label={t('fields.format')} value={t(`formats.${tournament.format}.label`)} />
      <DetailRow
        label={t('fields.course')}
        value={t('course', { count: tournament.seriesCount })}
      />
      {tournament.divisions.length > 0 && (
        <DetailRow label={t('fields.divisions')} value={tournament.divisions.join(', ')} />
      )}
      <DetailRow label={t('fields.tieBreak')} value={t(`tieBreaks.${tournament.tieBreak}.label`)} />
    </ListGroup>
  );
};

export default TournamentFacts;
