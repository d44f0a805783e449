import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { useCurrentClub } from '../../clubs/hooks';
import { describeAssignment } from '../assignmentStatus';

/** @param {{assignment: import('../../../api/generated/types').DrillAssignment}} props */
const AssignmentRow = ({ assignment }) => {
  const navigation = useNavigation();
  const { text, icon, tone } = describeAssignment(assignment, useCurrentClub().timezone);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={assignment.title}
      subtitle={joinDetails(text, getPersonName(assignment.coach))}
      onPress={() => navigation.navigate('DrillDetail', { drillId: assignment.drillId })}
    />
  );
};

export default AssignmentRow;
