import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GoldCard, ListGroup, ListRow } from '../../../components';

const STEPS = [
  { key: 'hasLanes', icon: 'view-column', route: 'LaneForm' },
  { key: 'hasOpeningHours', icon: 'clock-outline', route: 'OpeningHoursForm' },
  { key: 'hasWaiver', icon: 'file-sign', route: 'WaiverTemplateForm', isOptional: true },
  { key: 'hasMembers', icon: 'account-plus', route: 'InviteMembers' },
  { key: 'hasTournament', icon: 'trophy', route: 'TournamentForm', isOptional: true },
];

/** @param {{setup: import('../../../api/generated/types').ClubSetup}} props */
const SetupChecklist = ({ setup }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openSteps = STEPS.filter(step => !setup[step.key]);

  if (openSteps.every(step => step.isOptional)) {
    return null;
  }
  return (
    <>
      <GoldCard
        title={t('setup.title')}
        subtitle={t('progress', { done: STEPS.length - openSteps.length, total: STEPS.length })}
      />
      <ListGroup>
        {openSteps.map(({ key, icon, route }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`setup.${key}.title`)}
            subtitle={t(`setup.${key}.hint`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListGroup>
    </>
  );
};

export default SetupChecklist;
