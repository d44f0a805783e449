import { useTranslation } from 'react-i18next';
import { useListBlockedPeopleQuery } from '../../../api';
import { Banner, EmptyState, QueryList, Screen, Skeleton } from '../../../components';
import BlockedPersonRow from '../components/BlockedPersonRow';

const BlockedPeopleScreen = () => {
  const { t } = useTranslation('moderation');
  const peopleQuery = useListBlockedPeopleQuery();
  return (
    <Screen title={t('blocked.title')}>
      <QueryList
        query={peopleQuery}
        skeleton={<Skeleton rowCount={3} />}
        header={
          peopleQuery.currentData?.length > 0 && <Banner message={t('blocked.explanation')} />
        }
        renderItem={({ item }) => <BlockedPersonRow person={item} />}
        emptyState={
          <EmptyState
            icon="account-cancel-outline"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default BlockedPeopleScreen;
