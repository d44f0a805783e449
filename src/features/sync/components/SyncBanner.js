import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useDebounce } from 'use-debounce';
import { selectIsOnline } from '../../../api/connectionSlice';
import { Banner } from '../../../components';
import { selectFailedItems, selectPendingItems } from '../syncQueueSlice';

// Online, an item is sent within milliseconds; a banner for each would shift the layout.
const SLOW_SYNC_DELAY_MS = 3000;

/** Reports unsent and refused writes. `offlineKey` is a translation key that takes `count`. */
const SyncBanner = ({ offlineKey = 'sync:banner.offline' }) => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const pendingCount = useSelector(state => selectPendingItems(state).length);
  const failedCount = useSelector(state => selectFailedItems(state).length);
  const [isSlow] = useDebounce(pendingCount > 0, SLOW_SYNC_DELAY_MS);

  if (failedCount > 0) {
    return (
      <Banner
        tone="danger"
        message={t('banner.failed', { count: failedCount })}
        actionLabel={t('banner.review')}
        onAction={() => navigation.navigate('SyncQueue')}
      />
    );
  }
  if (pendingCount === 0 || (isOnline && !isSlow)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'}
      message={t(isOnline ? 'banner.sending' : offlineKey, { count: pendingCount })}
    />
  );
};

export default SyncBanner;
