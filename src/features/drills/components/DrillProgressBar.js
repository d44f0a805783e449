import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Row, Text } from '../../../components';

/** @param {{drill: import('../../../api/generated/types').DrillSummary}} props */
const DrillProgressBar = ({ drill: { assignedCount, doneCount } }) => {
  const { t } = useTranslation('drills');
  const label =
    assignedCount > 0
      ? t('progress.count', { done: doneCount, total: assignedCount })
      : t('progress.emptyTitle');
  return (
    <Row>
      <Column flex={1}>
        <ProgressBar fraction={doneCount / Math.max(assignedCount, 1)} label={label} />
      </Column>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
};

export default DrillProgressBar;
