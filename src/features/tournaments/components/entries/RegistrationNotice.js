import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { hasEntry } from '../../status';

/** Says why a new entry would not be confirmed, or renders nothing. */
const RegistrationNotice = ({ tournament, athlete }) => {
  const { t } = useTranslation('tournaments');

  if (hasEntry(tournament, athlete.id)) {
    return <Banner tone="success" message={t('errors.already_registered')} />;
  }
  if (!tournament.isRegistrationOpen) {
    return <Banner tone="warning" message={t('errors.registration_closed')} />;
  }
  return tournament.vacancyCount === 0 ? (
    <Banner message={t('registration.full', { position: tournament.waitlistCount + 1 })} />
  ) : null;
};

export default RegistrationNotice;
