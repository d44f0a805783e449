import { useTranslation } from 'react-i18next';
import {
  useGetNotificationSummaryQuery,
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
} from '../../../api';
import { EmptyState, IconButton, QueryList, Screen, useAction } from '../../../components';
import NotificationRow from '../components/NotificationRow';
import useOpenNotification from '../useOpenNotification';

const NotificationsScreen = ({ navigation }) => {
  const { t } = useTranslation('notifications');
  const notificationsQuery = useListNotificationsInfiniteQuery({});
  const unreadCount = useGetNotificationSummaryQuery().data?.unreadCount ?? 0;
  const openNotification = useOpenNotification();
  const [markAllNotificationsRead] = useMarkAllNotificationsReadMutation();
  const [markAllRead, isMarking] = useAction(() => markAllNotificationsRead().unwrap());

  const actions = (
    <>
      {unreadCount > 0 && (
        <IconButton
          icon="check-all"
          label={t('markAllRead')}
          disabled={isMarking}
          onPress={markAllRead}
        />
      )}
      <IconButton
        icon="tune-variant"
        label={t('settings:title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={unreadCount > 0 && t('unreadCount', { count: unreadCount })}
      actions={actions}
    >
      <QueryList
        query={notificationsQuery}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={openNotification} />
        )}
        emptyState={
          <EmptyState icon="bell" title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </Screen>
  );
};

export default NotificationsScreen;
