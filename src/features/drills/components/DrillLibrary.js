import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListDrillsInfiniteQuery } from '../../../api';
import { EmptyState, QueryList, Skeleton } from '../../../components';
import { useCurrentClub } from '../../clubs/hooks';
import DrillCard from './DrillCard';

const DrillLibrary = () => {
  const { t } = useTranslation('drills');
  const navigation = useNavigation();
  const query = useListDrillsInfiniteQuery({ clubId: useCurrentClub().id });
  return (
    <QueryList
      query={query}
      layout="cards"
      skeleton={<Skeleton cardHeights={[130, 130, 130]} rowCount={0} />}
      renderItem={({ item }) => <DrillCard drill={item} />}
      emptyState={
        <EmptyState
          icon="school"
          title={t('library.emptyTitle')}
          message={t('library.emptyMessage')}
          actionLabel={t('form.createTitle')}
          onAction={() => navigation.navigate('DrillForm')}
        />
      }
    />
  );
};

export default DrillLibrary;
