import { useTranslation } from 'react-i18next';
import Badge from './Badge';

const LiveBadge = ({ style }) => {
  const { t } = useTranslation();
  return <Badge tone="live" icon="circle-medium" label={t('live')} style={style} />;
};

export default LiveBadge;
