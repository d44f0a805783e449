import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { joinDetails } from '../../../utils/text';
import { useManagedAthletes } from '../../clubs/hooks';
import { getDeskRemedy, getReasonLabel, getRemedy } from '../../waivers/eligibility';
import GridCell from '../grid/GridCell';
import { getFrame } from '../grid/layout';

/** A lane whose rule the athlete does not meet. Pressing it opens the remedy. */
const RestrictedLane = ({ laneName, rows, reason, athleteId }) => {
  const navigation = useNavigation();
  const isManaged = useManagedAthletes().some(athlete => athlete.id === athleteId);
  const remedy = isManaged ? getRemedy(reason, athleteId) : getDeskRemedy(reason, athleteId);
  const label = getReasonLabel(reason);

  return (
    <GridCell
      variant="unavailable"
      frame={getFrame(rows)}
      icon="lock-outline"
      text={label}
      detail={remedy.label}
      aria-label={joinDetails(laneName, label, reason.subjectName, remedy.label)}
      onPress={() => navigation.navigate(remedy.screen, remedy.params)}
    />
  );
};

export default memo(RestrictedLane);
