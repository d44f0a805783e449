import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListGroup, SectionHeader, Text } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { DOCUMENT_ICONS, listDocuments } from '../documents';
import DocumentRow from './DocumentRow';
import DocumentStatusBadge from './DocumentStatusBadge';

/**
 * `kind` is `certification` or `signOff`.
 *
 * @param {{overview: import('../../../api/generated/types').DocumentOverview}} props
 */
const CertificationSection = ({ overview, kind, canAdd }) => {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const userId = overview.holder.id;
  const documents = listDocuments(overview).filter(document => document.kind === kind);

  const formatExpiry = ({ expiresOn }) =>
    expiresOn ? t('validUntilDate', { date: formatDate(expiresOn) }) : t('waivers:noExpiry');

  return (
    <>
      <SectionHeader
        title={t(`${kind}.section`)}
        actionLabel={t(`${kind}.addShort`)}
        onAction={canAdd && (() => navigation.navigate('CertificationForm', { userId, kind }))}
      />
      <ListGroup>
        {documents.map(document => (
          <DocumentRow
            key={document.id}
            icon={DOCUMENT_ICONS[kind]}
            title={document.title}
            badge={<DocumentStatusBadge document={document} />}
            details={formatExpiry(document)}
            onPress={() =>
              navigation.navigate('DocumentDetail', { userId, documentId: document.id })
            }
          />
        ))}
      </ListGroup>
      {documents.length === 0 && (
        <Card>
          <Text variant="bodySmall" color="textMuted">
            {t(`${kind}.empty`)}
          </Text>
        </Card>
      )}
    </>
  );
};

export default CertificationSection;
