import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../components';
import useCheckIn from '../useCheckIn';

/** @param {{clearance: import('../../../api/generated/types').Clearance}} props */
const CheckInButton = ({ clearance, tournamentId }) => {
  const { t } = useTranslation('checkIn');
  const { canCheckIn, submitCheckIn, isSubmitting, revertCheckIn } = useCheckIn(
    clearance,
    tournamentId,
  );

  if (clearance.checkedInAt) {
    return <Button variant="secondary" label={t('undo.action')} onPress={() => revertCheckIn()} />;
  }
  if (!canCheckIn) {
    return <Banner message={t('desk.organizerNeeded')} />;
  }
  return (
    <Button
      variant={clearance.isCleared ? 'primary' : 'secondary'}
      label={t('desk.checkIn')}
      isBusy={isSubmitting}
      onPress={() => submitCheckIn()}
    />
  );
};

export default CheckInButton;
