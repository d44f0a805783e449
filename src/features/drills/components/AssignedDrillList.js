import { useTranslation } from 'react-i18next';
import { useListAthleteDrillsInfiniteQuery } from '../../../api';
import { getListItems } from '../../../api/pagination';
import { EmptyState, QueryList } from '../../../components';
import { useCurrentClub } from '../../clubs/hooks';
import AssignmentRow from './AssignmentRow';
import NextDrillCard from './NextDrillCard';

const AssignedDrillList = ({ userId }) => {
  const { t } = useTranslation('drills');
  const query = useListAthleteDrillsInfiniteQuery({ clubId: useCurrentClub().id, userId });
  const [firstAssignment] = getListItems(query.currentData);
  const hasOpenDrill = firstAssignment?.doneAt === null;

  return (
    <QueryList
      query={query}
      header={hasOpenDrill && <NextDrillCard assignment={firstAssignment} />}
      getItems={data => getListItems(data).slice(hasOpenDrill ? 1 : 0)}
      renderItem={({ item }) => <AssignmentRow assignment={item} />}
      emptyState={
        hasOpenDrill ? null : (
          <EmptyState
            icon="school"
            title={t('assigned.emptyTitle')}
            message={t('assigned.emptyMessage')}
          />
        )
      }
    />
  );
};

export default AssignedDrillList;
