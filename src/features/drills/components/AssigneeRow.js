import { useTranslation } from 'react-i18next';
import { useDeleteDrillAssignmentMutation } from '../../../api';
import { Avatar, Badge, IconButton, ListRow, Row, useAction } from '../../../components';
import { getPersonName } from '../../../utils/people';
import { useCurrentClub } from '../../clubs/hooks';
import { describeAssignment } from '../assignmentStatus';

/** @param {{assignment: import('../../../api/generated/types').DrillAssignment}} props */
const AssigneeRow = ({ assignment }) => {
  const { t } = useTranslation('drills');
  const [deleteAssignment] = useDeleteDrillAssignmentMutation();
  const { text, tone } = describeAssignment(assignment, useCurrentClub().timezone);
  const name = getPersonName(assignment.athlete);

  const [withdrawAssignment] = useAction(
    () => deleteAssignment({ assignmentId: assignment.id }).unwrap(),
    {
      confirmation: {
        title: t('progress.withdrawTitle'),
        message: t('progress.withdrawMessage', { name }),
        confirmLabel: t('actions.remove'),
        isDestructive: true,
      },
    },
  );

  return (
    <ListRow
      leading={<Avatar person={assignment.athlete} />}
      title={name}
      trailing={
        <IconButton
          variant="plain"
          icon="close"
          label={t('roster:removeAthlete', { name })}
          onPress={withdrawAssignment}
        />
      }
    >
      <Row>
        <Badge label={text} tone={tone} />
      </Row>
    </ListRow>
  );
};

export default AssigneeRow;
