import { useTranslation } from 'react-i18next';
import { IconButton, Screen, UnderlineTabs } from '../../../components';
import { useCurrentUser } from '../../auth/hooks';
import AthleteSwitcher from '../../clubs/components/AthleteSwitcher';
import { useActingAthlete, useHasRole } from '../../clubs/hooks';
import DrillsTab from '../../drills/components/DrillsTab';
import PracticeList from '../../practice/components/PracticeList';
import RosterTab from '../../roster/components/RosterTab';

const TrainingScreen = ({ navigation, route }) => {
  const { t } = useTranslation('training');
  const user = useCurrentUser();
  const athleteId = useActingAthlete()?.id ?? user.id;
  const isAthlete = useHasRole('athlete');
  const isStaff = useHasRole('coach', 'organizer');

  const tabs = isStaff ? ['practice', 'drills', 'roster'] : ['practice', 'drills'];
  const defaultTab = isStaff && !isAthlete ? 'roster' : 'practice';
  const tab = tabs.includes(route.params?.tab) ? route.params.tab : defaultTab;

  const renderAction = (icon, label, screen) => (
    <IconButton icon={icon} label={label} onPress={() => navigation.navigate(screen)} />
  );
  const actionsByTab = {
    practice:
      athleteId === user.id &&
      renderAction('table-arrow-up', t('practice:import.title'), 'ImportPractice'),
    drills: isStaff && renderAction('plus', t('drills:form.createTitle'), 'DrillForm'),
    roster: renderAction('plus', t('roster:group.create'), 'GroupForm'),
  };

  return (
    <Screen isRoot title={t('tabs.Training')} actions={actionsByTab[tab]}>
      <UnderlineTabs
        options={tabs.map(value => ({ value, label: t(`sections.${value}`) }))}
        value={tab}
        onChange={value => navigation.setParams({ tab: value })}
      />
      {tab === 'practice' && <AthleteSwitcher />}
      {tab === 'practice' && <PracticeList userId={athleteId} />}
      {tab === 'drills' && <DrillsTab athleteId={athleteId} />}
      {tab === 'roster' && (
        <RosterTab
          groupId={route.params?.groupId}
          onSelectGroup={groupId => navigation.setParams({ groupId })}
        />
      )}
    </Screen>
  );
};

export default TrainingScreen;
