import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  ListGroup,
  ListRow,
  Row,
  SectionHeader,
  StatStrip,
  Text,
} from '../../../components';
import { joinDetails } from '../../../utils/text';
import ResultStatusBadge from '../../results/components/ResultStatusBadge';
import { formatStartNumber } from '../../tournaments/labels';

/** @param {{preview: import('../../../api/generated/types').ScoreImportResult}} props */
const ImportPreview = ({ preview, formatScore }) => {
  const { t } = useTranslation('scoring');
  const hiddenCount = preview.athleteCount - preview.athletes.length;

  return (
    <>
      <Card>
        <StatStrip
          stats={[
            { label: t('import.new'), value: preview.newScoreCount, color: 'accentText' },
            { label: t('import.replaced'), value: preview.replacedScoreCount },
            { label: t('import.unchanged'), value: preview.unchangedScoreCount },
          ]}
        />
      </Card>
      {preview.replacedScoreCount > 0 && (
        <Banner tone="warning" message={t('import.replacedNotice')} />
      )}
      <SectionHeader title={t('tournaments:athletes', { count: preview.athleteCount })} />
      <ListGroup>
        {preview.athletes.map((athlete, index) => (
          <ListRow
            key={index}
            title={athlete.name || formatStartNumber(athlete)}
            subtitle={joinDetails(
              t('import.seriesCount', { count: athlete.seriesCount }),
              athlete.isNewGuest ? t('import.newGuest') : formatStartNumber(athlete),
            )}
            trailing={
              <Row gap="sm">
                <ResultStatusBadge status={athlete.status} />
                <Text variant="heading" isNumeric>
                  {formatScore(athlete.total)}
                </Text>
              </Row>
            }
          />
        ))}
      </ListGroup>
      {hiddenCount > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {t('import.moreAthletes', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
};

export default ImportPreview;
