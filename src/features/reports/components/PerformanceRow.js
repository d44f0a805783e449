import { useTranslation } from 'react-i18next';
import { Column, Icon, ListRow, Row, Text } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { describeTrend, formatAverage } from '../figures';

/** @param {{row: import('../../../api/generated/types').PerformanceReportRow}} props */
const PerformanceRow = ({ row }) => {
  const { t } = useTranslation('reports');
  const trend = row.trend === null ? null : describeTrend(row.trend);
  return (
    <ListRow
      title={row.name}
      subtitle={joinDetails(
        t('performance.resultCount', { count: row.resultCount }),
        t('performance.bestValue', { value: formatAverage(row.best) }),
      )}
      trailing={
        <Column align="flex-end">
          <Text variant="heading" isNumeric>
            {formatAverage(row.average)}
          </Text>
          {trend && (
            <Row gap="xs">
              <Icon name={trend.icon} size={14} color={trend.color} />
              <Text variant="caption" weight="semibold" color={trend.color} isNumeric>
                {trend.text}
              </Text>
            </Row>
          )}
        </Column>
      }
    />
  );
};

export default PerformanceRow;
