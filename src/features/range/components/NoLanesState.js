import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';

const NoLanesState = () => {
  const { t } = useTranslation('range');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="view-column"
      title={t('lanes.emptyTitle')}
      message={t('lanes.emptyMessage')}
      actionLabel={t('lanes.addFirst')}
      onAction={() => navigation.navigate('LaneForm')}
    />
  );
};

export default NoLanesState;
