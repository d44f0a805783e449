import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useCreateRegistrationMutation, useGetRegistrationPreviewQuery } from '../../../../api';
import {
  QueryView,
  Screen,
  Skeleton,
  SubmitButton,
  useApiForm,
  useToast,
} from '../../../../components';
import { yup } from '../../../../utils/validation';
import AthleteSwitcher from '../../../clubs/components/AthleteSwitcher';
import EligibilityNotice from '../../../waivers/components/EligibilityNotice';
import { hasEntry } from '../../status';
import DivisionField, { buildDivisionSchema } from '../DivisionField';
import HomeClubField from '../HomeClubField';
import TournamentHero from '../TournamentHero';
import RegistrationNotice from './RegistrationNotice';
import RegistrationTerms from './RegistrationTerms';

const getSubmitKey = ({ vacancyCount, feeCents }) => {
  if (vacancyCount === 0) {
    return 'registration.joinWaitlist';
  }
  return feeCents > 0 ? 'registration.continueToPayment' : 'registration.confirm';
};

/** @param {{tournament: import('../../../../api/generated/types').Tournament}} props */
const RegistrationForm = ({ tournament, athlete }) => {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const showToast = useToast();
  const [id] = useState(() => generateUuid());
  const tournamentId = tournament.id;
  const previewQuery = useGetRegistrationPreviewQuery({ tournamentId, userId: athlete.id });
  const [createRegistration] = useCreateRegistrationMutation();
  const preview = previewQuery.currentData;

  const form = useApiForm({
    schema: yup.object({ division: buildDivisionSchema(tournament) }),
    values: { division: null, homeClub: preview?.homeClub ?? '' },
    onSubmit: async values => {
      const entry = await createRegistration({
        body: { id, tournamentId, userId: athlete.id, ...values },
      }).unwrap();
      if (entry.status === 'pending_payment') {
        navigation.replace('Checkout', { purpose: 'registration', referenceId: entry.id });
      } else {
        showToast(t(`registration.results.${entry.status}`));
        navigation.popTo('TournamentDetail', { tournamentId });
      }
    },
  });
  const canRegister =
    tournament.isRegistrationOpen &&
    !hasEntry(tournament, athlete.id) &&
    preview?.ineligibilityReasons.length === 0;

  return (
    <Screen
      title={t('registration.title')}
      subtitle={athlete.name}
      footer={
        <SubmitButton form={form} label={t(getSubmitKey(tournament))} disabled={!canRegister} />
      }
    >
      <AthleteSwitcher />
      <QueryView query={previewQuery} skeleton={<Skeleton cardHeights={[110]} rowCount={3} />}>
        {({ ineligibilityReasons }) => (
          <>
            <TournamentHero tournament={tournament} />
            <RegistrationNotice tournament={tournament} athlete={athlete} />
            <EligibilityNotice
              reasons={ineligibilityReasons}
              athleteId={athlete.id}
              title={t('registration.ineligible')}
            />
            <DivisionField control={form.control} tournament={tournament} />
            <HomeClubField control={form.control} />
            <RegistrationTerms tournament={tournament} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default RegistrationForm;
