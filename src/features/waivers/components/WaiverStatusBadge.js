import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

const WaiverStatusBadge = ({ status, isRequired }) => {
  const { t } = useTranslation('waivers');
  const label = t(`statuses.${status}`);
  if (status === 'signed') {
    return <Badge tone="success" icon="check" label={label} />;
  }
  return <Badge tone={isRequired ? 'danger' : 'neutral'} label={label} />;
};

export default WaiverStatusBadge;
