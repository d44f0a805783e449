import { useTranslation } from 'react-i18next';
import { useListAthleteDrillsInfiniteQuery } from '../../../api';
import { EmptyState, QueryList } from '../../../components';
import { useCurrentClub } from '../../clubs/hooks';
import AssignmentRow from './AssignmentRow';

const AssignedDrillList = ({ userId }) => {
  const { t } = useTranslation('drills');
  const query = useListAthleteDrillsInfiniteQuery({ clubId: useCurrentClub().id, userId });
  return (
    <QueryList
      query={query}
      renderItem={({ item }) => <AssignmentRow assignment={item} />}
      emptyState={
        <EmptyState
          icon="school"
          title={t('assigned.emptyTitle')}
          message={t('assigned.emptyMessage')}
        />
      }
    />
  );
};

export default AssignedDrillList;
