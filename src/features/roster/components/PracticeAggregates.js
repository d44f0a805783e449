import { useTranslation } from 'react-i18next';
import { Card, ListGroup, ListRow, SectionHeader, StatStrip, Text } from '../../../components';
import { formatDecimal, formatNumber } from '../../../utils/numbers';

/** @param {{aggregates: import('../../../api/generated/types').PracticeAggregate[]}} props */
const PracticeAggregates = ({ aggregates }) => {
  const { t } = useTranslation('practice');
  return (
    <>
      <SectionHeader title={t('title')} />
      {aggregates.map(({ discipline, sessionCount, average, best }) => (
        <Card key={discipline}>
          <Text variant="subheading">{t(`disciplines.${discipline}`)}</Text>
          <StatStrip
            stats={[
              { label: t('stats.perSeries'), value: formatDecimal(average, 1) },
              { label: t('stats.best'), value: formatDecimal(best, 1), color: 'accentText' },
              { label: t('stats.sessions'), value: formatNumber(sessionCount) },
            ]}
          />
        </Card>
      ))}
      {aggregates.length === 0 && (
        <ListGroup>
          <ListRow
            icon="bullseye"
            tone="neutral"
            title={t('list.emptyTitle')}
            subtitle={t('list.emptyAthleteMessage')}
          />
        </ListGroup>
      )}
    </>
  );
};

export default PracticeAggregates;
