import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useGetTournamentQuery } from '../../../api';
import { EmptyState, QueryScreen, Screen } from '../../../components';
import { setActingAthlete } from '../../clubs/clubsSlice';
import { useActingAthlete } from '../../clubs/hooks';
import RegistrationForm from '../components/entries/RegistrationForm';

const RegistrationScreen = ({ route }) => {
  const { t } = useTranslation('tournaments');
  const dispatch = useDispatch();
  const { tournamentId, userId } = route.params;
  const athlete = useActingAthlete();
  const tournamentQuery = useGetTournamentQuery({ tournamentId });

  useEffect(() => {
    if (userId) {
      dispatch(setActingAthlete(userId));
    }
  }, [dispatch, userId]);

  if (!athlete) {
    return (
      <Screen title={t('registration.title')}>
        <EmptyState
          icon="eye-outline"
          title={t('registration.athletesOnly')}
          message={t('registration.athletesOnlyMessage')}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen query={tournamentQuery} title={t('registration.title')}>
      {tournament => (
        <RegistrationForm key={athlete.id} tournament={tournament} athlete={athlete} />
      )}
    </QueryScreen>
  );
};

export default RegistrationScreen;
