import { useTranslation } from 'react-i18next';
import { useSetBookingNoShowMutation } from '../../../api';
import { SwitchRow, useAction } from '../../../components';

/** Whether an organizer can switch a booking with this `status` to or from no-show. */
export const canToggleNoShow = (status, start) =>
  status === 'noshow' || (status === 'confirmed' && Date.parse(start) <= Date.now());

const NoShowRow = ({ bookingId, status, start, onSettled }) => {
  const { t } = useTranslation('bookings');
  const [setBookingNoShow] = useSetBookingNoShowMutation();
  const [saveNoShow, isSaving] = useAction(isNoShow =>
    setBookingNoShow({ bookingId, body: { isNoShow } }).unwrap().finally(onSettled),
  );
  const isAvailable = canToggleNoShow(status, start);

  return (
    <SwitchRow
      icon="account-cancel-outline"
      tone="danger"
      title={t('status.noshow')}
      subtitle={isAvailable ? t('noShow.hint') : t('noShow.unavailable')}
      value={status === 'noshow'}
      disabled={isSaving || !isAvailable}
      onChange={saveNoShow}
    />
  );
};

export default NoShowRow;
