import { useTranslation } from 'react-i18next';
import { Button, Card, StatStrip } from '../../../components';
import { ATTENDANCE_STATUSES, countStatus } from '../attendance';

/** The counts of `statuses`, and the button that marks every unmarked athlete as present. */
const RollCallTally = ({ statuses, isComplete, onMarkPresent }) => {
  const { t } = useTranslation('roster');
  const hasAbsences = Object.values(statuses).some(status => status !== 'present');
  const stats = ATTENDANCE_STATUSES.map(status => ({
    label: t(`statuses.${status}`),
    value: countStatus(statuses, status),
  }));

  return (
    <Card>
      <StatStrip stats={stats} />
      <Button
        variant="secondary"
        icon="check-all"
        label={hasAbsences ? t('rollCall.restPresent') : t('rollCall.allPresent')}
        disabled={isComplete}
        onPress={onMarkPresent}
      />
    </Card>
  );
};

export default RollCallTally;
