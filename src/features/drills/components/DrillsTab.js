import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar } from '../../../components';
import AthleteSwitcher from '../../clubs/components/AthleteSwitcher';
import { useHasRole, useManagedAthletes } from '../../clubs/hooks';
import AssignedDrillList from './AssignedDrillList';
import DrillLibrary from './DrillLibrary';

const VIEWS = ['library', 'assigned'];

/** Coaches and organizers see the club's drills; athletes and guardians see their assignments. */
const DrillsTab = ({ athleteId }) => {
  const { t } = useTranslation('drills');
  const isStaff = useHasRole('coach', 'organizer');
  const isAthlete = useHasRole('athlete');
  const hasDependents = useManagedAthletes().length > 1;
  const [view, setView] = useState('library');

  return (
    <>
      {isStaff && (isAthlete || hasDependents) && (
        <ChipBar
          options={VIEWS.map(value => ({ value, label: t(`${value}.title`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {isStaff && view === 'library' ? (
        <DrillLibrary />
      ) : (
        <>
          <AthleteSwitcher />
          <AssignedDrillList userId={athleteId} />
        </>
      )}
    </>
  );
};

export default DrillsTab;
