import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { getToday } from '../../../utils/dates';
import { useCurrentClub } from '../../clubs/hooks';
import { getDisplayStatus } from '../documents';

const APPEARANCES = {
  verified: { tone: 'success', icon: 'check' },
  expiring: { tone: 'warning' },
  pending: { tone: 'info', icon: 'clock-outline' },
  rejected: { tone: 'danger' },
  expired: { tone: 'danger' },
};

const DocumentStatusBadge = ({ document }) => {
  const { t } = useTranslation('documents');
  const status = getDisplayStatus(document, getToday(useCurrentClub().timezone));
  return <Badge label={t(`statuses.${status}`)} {...APPEARANCES[status]} />;
};

export default DocumentStatusBadge;
