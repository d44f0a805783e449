import { Icon } from '../../../components';

const ICONS = {
  synced: { name: 'check', color: 'success' },
  pending: { name: 'cloud-upload-outline', color: 'warning' },
  failed: { name: 'alert-circle', color: 'danger' },
};

const SyncStateIcon = ({ syncState, size, color }) => (
  <Icon name={ICONS[syncState].name} size={size} color={color ?? ICONS[syncState].color} />
);

export default SyncStateIcon;
