import { useTranslation } from 'react-i18next';
import { useAddStarterChecklistMutation, useGetLogisticsChecklistQuery } from '../../../api';
import {
  EmptyState,
  IconButton,
  QueryList,
  Screen,
  Skeleton,
  useAction,
} from '../../../components';
import { groupItemsByCategory } from '../checklist';
import CategoryGroup from '../components/CategoryGroup';
import ProgressCard from '../components/ProgressCard';

const LogisticsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('logistics');
  const { tournamentId } = route.params;
  const checklistQuery = useGetLogisticsChecklistQuery({ tournamentId });
  const [addStarterChecklist] = useAddStarterChecklistMutation();
  const [addStarterItems] = useAction(() => addStarterChecklist({ tournamentId }).unwrap());
  const checklist = checklistQuery.currentData;
  const openItem = itemId => navigation.navigate('LogisticsItem', { tournamentId, itemId });

  return (
    <Screen
      title={t('title')}
      subtitle={checklist?.tournamentName}
      actions={
        checklist?.isOrganizer && (
          <IconButton
            variant="primary"
            icon="plus"
            label={t('addItem')}
            onPress={() => openItem()}
          />
        )
      }
    >
      <QueryList
        query={checklistQuery}
        layout="cards"
        skeleton={<Skeleton cardHeights={[112]} />}
        getItems={({ items }) => groupItemsByCategory(items)}
        header={checklist?.items.length > 0 && <ProgressCard items={checklist.items} />}
        renderItem={({ item: group }) => (
          <CategoryGroup category={group.id} items={group.items} onItemPress={openItem} />
        )}
        emptyState={
          <EmptyState
            icon="clipboard-check-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            actionIcon="playlist-plus"
            actionLabel={t('addStarter')}
            onAction={checklist?.isOrganizer ? addStarterItems : undefined}
          />
        }
      />
    </Screen>
  );
};

export default LogisticsScreen;
