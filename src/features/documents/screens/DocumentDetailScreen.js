import { useTranslation } from 'react-i18next';
import { useGetDocumentsQuery } from '../../../api';
import { EmptyState, QueryScreen, Screen, ScrollContent, Skeleton } from '../../../components';
import { useCurrentClub } from '../../clubs/hooks';
import DocumentDetail from '../components/DocumentDetail';
import { listDocuments } from '../documents';

const DocumentDetailScreen = ({ route }) => {
  const { t } = useTranslation('documents');
  const { userId, documentId } = route.params;
  const overviewQuery = useGetDocumentsQuery({ clubId: useCurrentClub().id, userId });

  const renderDocument = overview => {
    const document = listDocuments(overview).find(({ id }) => id === documentId);
    return document ? (
      <DocumentDetail overview={overview} document={document} />
    ) : (
      <Screen title={t('title')}>
        <ScrollContent>
          <EmptyState icon="file-remove-outline" title={t('deleted')} />
        </ScrollContent>
      </Screen>
    );
  };

  return (
    <QueryScreen
      query={overviewQuery}
      title={t('title')}
      skeleton={<Skeleton cardHeights={[200]} rowCount={3} />}
    >
      {renderDocument}
    </QueryScreen>
  );
};

export default DocumentDetailScreen;
