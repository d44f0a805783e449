import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ChipBar } from '../../../components';
import { getFirstName } from '../../../utils/people';
import { useCurrentUser } from '../../auth/hooks';
import { setActingAthlete } from '../clubsSlice';
import { useActingAthlete, useManagedAthletes } from '../hooks';

/** Lets a guardian choose whom they act for. It renders nothing for anyone else. */
const AthleteSwitcher = ({ isInset }) => {
  const { t } = useTranslation('clubs');
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const athletes = useManagedAthletes();
  const actingAthlete = useActingAthlete();

  if (athletes.every(athlete => athlete.id === user.id)) {
    return null;
  }
  const options = athletes.map(({ id, name }) => ({
    value: id,
    label: id === user.id ? t('acting.self') : t('acting.child', { name: getFirstName(name) }),
  }));
  return (
    <ChipBar
      options={options}
      value={actingAthlete.id}
      onChange={athleteId => dispatch(setActingAthlete(athleteId))}
      isInset={isInset}
    />
  );
};

export default AthleteSwitcher;
