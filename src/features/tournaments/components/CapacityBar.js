import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Row, Text } from '../../../components';
import { formatVacancies } from '../labels';

/** @param {{tournament: import('../../../api/generated/types').TournamentSummary}} props */
const CapacityBar = ({ tournament }) => {
  const { t } = useTranslation('tournaments');
  const { capacity, vacancyCount, isRegistrationOpen } = tournament;
  const takenCount = isRegistrationOpen ? capacity - vacancyCount : tournament.confirmedCount;
  const label = t('capacityUsed', { takenCount, capacity });

  return (
    <Column gap="sm">
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="bodySmall" weight="semibold">
          {isRegistrationOpen ? formatVacancies(tournament) : t('entries.title')}
        </Text>
        <Text variant="caption" color="textMuted" isNumeric>
          {label}
        </Text>
      </Row>
      <ProgressBar fraction={takenCount / capacity} label={label} />
    </Column>
  );
};

export default CapacityBar;
