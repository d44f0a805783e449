import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Card,
  ListGroup,
  ListRow,
  SectionHeader,
  StatStrip,
  Text,
} from '../../../components';
import { formatDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';

/** @param {{result: import('../../../api/generated/types').MemberImportResult}} props */
const ImportPreview = ({ result }) => {
  const { t } = useTranslation('members');
  const hiddenCount = result.createdCount + result.updatedCount - result.preview.length;
  return (
    <>
      <Card>
        <StatStrip
          stats={[
            {
              label: t('import.create'),
              value: formatNumber(result.createdCount),
              color: 'success',
            },
            { label: t('import.update'), value: formatNumber(result.updatedCount) },
            { label: t('import.unchanged'), value: formatNumber(result.unchangedCount) },
          ]}
        />
      </Card>
      {result.withoutBirthDateCount > 0 && (
        <Banner
          tone="warning"
          message={t('import.withoutBirthDate', { count: result.withoutBirthDateCount })}
        />
      )}
      {result.preview.length === 0 ? (
        <Banner tone="success" message={t('import.nothingToChange')} />
      ) : (
        <SectionHeader title={t('import.preview')} />
      )}
      <ListGroup>
        {result.preview.map(({ row, action, name, dateOfBirth, contactEmail }) => (
          <ListRow
            key={row}
            title={name}
            subtitle={joinDetails(dateOfBirth && formatDate(dateOfBirth), contactEmail)}
            trailing={
              <Badge
                tone={action === 'create' ? 'success' : 'info'}
                label={t(`import.${action}`)}
              />
            }
          />
        ))}
      </ListGroup>
      {hiddenCount > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {t('imports:moreRows', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
};

export default ImportPreview;
