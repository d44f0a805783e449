import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, Row, StatStrip, Text } from '../../../components';

/** A report's main figure over its chart (`children`), then its other figures. */
const ChartCard = ({ label, value, caption, interval, stats, children }) => {
  const { t } = useTranslation('reports');
  return (
    <Card>
      <Column>
        <Row justify="space-between" wrap>
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(`intervals.${interval}`)}
          </Text>
        </Row>
        <Text variant="display" isNumeric numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Column>
      {children}
      <Divider />
      <StatStrip stats={stats} />
    </Card>
  );
};

export default ChartCard;
