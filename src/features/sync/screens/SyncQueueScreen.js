import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState, Screen, VirtualList } from '../../../components';
import SyncItemRow from '../components/SyncItemRow';
import { selectFailedItems, selectPendingItems } from '../syncQueueSlice';

const SyncQueueScreen = () => {
  const { t } = useTranslation('sync');
  const failedItems = useSelector(selectFailedItems);
  const pendingItems = useSelector(selectPendingItems);

  return (
    <Screen title={t('title')}>
      <VirtualList
        items={[...failedItems, ...pendingItems]}
        renderItem={({ item }) => <SyncItemRow item={item} />}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
};

export default SyncQueueScreen;
