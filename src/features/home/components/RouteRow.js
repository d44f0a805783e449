import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { ICON_BY_ROUTE } from '../routeIcons';

const RouteRow = ({ route, ...props }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ICON_BY_ROUTE[route]}
      title={t(`routes.${route}`)}
      onPress={() => navigation.navigate(route)}
      {...props}
    />
  );
};

export default RouteRow;
