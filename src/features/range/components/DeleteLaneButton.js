import { useTranslation } from 'react-i18next';
import { useDeleteLaneMutation } from '../../../api';
import { Button, useAction, useToast } from '../../../components';
import useBookingCancellationConsent from '../../bookings/useBookingCancellationConsent';

/** @param {{lane: import('../../../api/generated/types').Lane}} props */
const DeleteLaneButton = ({ lane }) => {
  const { t } = useTranslation('range');
  const showToast = useToast();
  const [deleteLane] = useDeleteLaneMutation();
  const { sendWithConsent, consentSheet } = useBookingCancellationConsent();

  const [removeLane, isDeleting] = useAction(
    async () => {
      const isDeleted = await sendWithConsent(cancelBookings =>
        deleteLane({ laneId: lane.id, cancelBookings }).unwrap(),
      );
      if (isDeleted) {
        showToast(t('lanes.deleted'));
      }
    },
    {
      confirmation: {
        title: t('lanes.deleteTitle', { name: lane.name }),
        message: t('lanes.deleteMessage'),
        confirmLabel: t('lanes.delete'),
        isDestructive: true,
      },
    },
  );

  return (
    <>
      <Button
        variant="danger"
        label={t('lanes.delete')}
        isBusy={isDeleting}
        onPress={() => removeLane()}
      />
      {consentSheet}
    </>
  );
};

export default DeleteLaneButton;
