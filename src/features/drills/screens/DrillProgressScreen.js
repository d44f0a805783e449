import { useTranslation } from 'react-i18next';
import { useGetDrillQuery, useListDrillAssignmentsInfiniteQuery } from '../../../api';
import { Button, Card, EmptyState, QueryList, Screen } from '../../../components';
import AssigneeRow from '../components/AssigneeRow';
import DrillProgressBar from '../components/DrillProgressBar';

const DrillProgressScreen = ({ navigation, route }) => {
  const { t } = useTranslation('drills');
  const { drillId } = route.params;
  const drill = useGetDrillQuery({ drillId }).currentData?.drill;
  const query = useListDrillAssignmentsInfiniteQuery({ drillId });

  const header = drill?.assignedCount > 0 && (
    <Card>
      <DrillProgressBar drill={drill} />
    </Card>
  );

  return (
    <Screen
      title={t('progress.title')}
      subtitle={drill?.title}
      footer={
        <Button
          icon="account-plus-outline"
          label={t('assign.title')}
          onPress={() => navigation.navigate('AssignDrill', { drillId })}
        />
      }
    >
      <QueryList
        query={query}
        header={header}
        renderItem={({ item }) => <AssigneeRow assignment={item} />}
        emptyState={
          <EmptyState
            icon="account-check"
            title={t('progress.emptyTitle')}
            message={t('progress.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default DrillProgressScreen;
