import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TileGrid } from '../../../components';
import { ICON_BY_ROUTE } from '../routeIcons';

const RouteTiles = ({ routes }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const tiles = routes.map(route => ({
    icon: ICON_BY_ROUTE[route],
    label: t(`routes.${route}`),
    onPress: () => navigation.navigate(route),
  }));
  return tiles.length > 0 && <TileGrid tiles={tiles} />;
};

export default RouteTiles;
