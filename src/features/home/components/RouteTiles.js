import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TileGrid } from '../../../components';

const ICON_BY_ROUTE = {
  BookLane: 'calendar-plus',
  CheckInDesk: 'qrcode-scan',
  MemberList: 'account-group',
  PaymentList: 'cash-multiple',
  Range: 'view-column',
  RangePass: 'qrcode',
  Reports: 'chart-line',
  SellerDashboard: 'store-cog-outline',
  StartPractice: 'bullseye-arrow',
  Training: 'whistle',
  WaiverTemplateList: 'file-sign',
};

const RouteTiles = ({ routes }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const tiles = routes.map(route => ({
    icon: ICON_BY_ROUTE[route],
    label: t(`tiles.${route}`),
    onPress: () => navigation.navigate(route),
  }));
  return tiles.length > 0 && <TileGrid tiles={tiles} />;
};

export default RouteTiles;
