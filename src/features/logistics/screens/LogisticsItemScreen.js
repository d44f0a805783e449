import { useTranslation } from 'react-i18next';
import { useGetLogisticsChecklistQuery } from '../../../api';
import { EmptyState, QueryScreen, Screen } from '../../../components';
import ItemForm from '../components/ItemForm';

const LogisticsItemScreen = ({ route }) => {
  const { t } = useTranslation('logistics');
  const { tournamentId, itemId } = route.params;
  const checklistQuery = useGetLogisticsChecklistQuery({ tournamentId });
  const item = checklistQuery.currentData?.items.find(({ id }) => id === itemId);

  return (
    <QueryScreen query={checklistQuery} title={t('item')}>
      {checklist =>
        itemId && !item ? (
          <Screen title={t('item')}>
            <EmptyState icon="delete-outline" title={t('deleted')} />
          </Screen>
        ) : (
          <ItemForm tournamentId={tournamentId} checklist={checklist} item={item} />
        )
      }
    </QueryScreen>
  );
};

export default LogisticsItemScreen;
