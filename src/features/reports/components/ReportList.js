import { useTranslation } from 'react-i18next';
import { EmptyState, QueryList, Skeleton, Text } from '../../../components';

const getRowKey = row => row.userId ?? row.id ?? row.purpose;

/** The rows of the report `name` under `renderSummary(report)`, with its note and empty state. */
const ReportList = ({
  name,
  query,
  renderSummary,
  renderRow,
  hasData = report => report.rows.length > 0,
}) => {
  const { t } = useTranslation('reports');
  const report = query.currentData;
  const isEmpty = !report || !hasData(report);
  return (
    <QueryList
      query={query}
      skeleton={<Skeleton cardHeights={[320]} rowCount={4} />}
      getItems={({ rows }) => rows}
      keyExtractor={getRowKey}
      header={!isEmpty && renderSummary(report)}
      renderItem={({ item }) => renderRow(item, report)}
      footer={
        !isEmpty && (
          <Text variant="caption" color="textMuted">
            {t(`${name}.note`)}
          </Text>
        )
      }
      emptyState={
        isEmpty ? (
          <EmptyState icon="chart-line" title={t('emptyTitle')} message={t(`${name}.empty`)} />
        ) : null
      }
    />
  );
};

export default ReportList;
