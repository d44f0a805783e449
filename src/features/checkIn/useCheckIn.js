import { useTranslation } from 'react-i18next';
import { useRecordCheckInMutation, useUndoCheckInMutation } from '../../api';
import { useAction } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { getPersonName } from '../../utils/people';
import { useCurrentClub, useHasRole } from '../clubs/hooks';

/** @param {import('../../api/generated/types').Clearance} clearance */
const useCheckIn = ({ person, reasons }, tournamentId) => {
  const { t } = useTranslation('checkIn');
  const { haptics } = useServices();
  const path = { clubId: useCurrentClub().id, userId: person.id };
  const isOrganizer = useHasRole('organizer');
  const [recordCheckIn] = useRecordCheckInMutation();
  const [undoCheckIn] = useUndoCheckInMutation();
  const name = getPersonName(person);
  const isOverride = reasons.length > 0;

  const [submitCheckIn, isSubmitting] = useAction(
    async () => {
      await recordCheckIn({ ...path, body: { tournamentId, isOverride } }).unwrap();
      haptics.playSuccess();
    },
    {
      confirmation: isOverride && {
        title: t('override.title'),
        message: t('override.message', { name }),
        confirmLabel: t('override.confirm'),
        isDestructive: true,
      },
    },
  );
  const [revertCheckIn] = useAction(() => undoCheckIn({ ...path, tournamentId }).unwrap(), {
    confirmation: {
      title: t('undo.title'),
      message: t('undo.message', { name }),
      confirmLabel: t('undo.action'),
      isDestructive: true,
    },
  });

  return { canCheckIn: isOrganizer || !isOverride, submitCheckIn, isSubmitting, revertCheckIn };
};

export default useCheckIn;
