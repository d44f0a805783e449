import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, ProgressBar, Row, Text } from '../../../components';
import { formatPercent } from '../../../utils/numbers';
import { countDoneItems } from '../checklist';

/** @param {{items: import('../../../api/generated/types').LogisticsItem[]}} props */
const ProgressCard = ({ items }) => {
  const { t } = useTranslation('logistics');
  const doneCount = countDoneItems(items);
  const overdueCount = items.filter(item => item.isOverdue).length;
  const label = t('progress', { doneCount, itemCount: items.length });

  return (
    <Card>
      <Row>
        <Column flex={1}>
          <Text variant="display" isNumeric>
            {formatPercent(doneCount / items.length)}
          </Text>
          <Text variant="bodySmall" color="textMuted">
            {label}
          </Text>
        </Column>
        {overdueCount > 0 && (
          <Badge
            tone="danger"
            icon="alert-circle-outline"
            label={t('overdueCount', { count: overdueCount })}
          />
        )}
        {doneCount === items.length && <Badge tone="success" icon="check" label={t('ready')} />}
      </Row>
      <ProgressBar fraction={doneCount / items.length} label={label} />
    </Card>
  );
};

export default ProgressCard;
