import { useTranslation } from 'react-i18next';
import { useUpdateDrillAssignmentMutation } from '../../../api';
import { Button, useAction } from '../../../components';
import { joinDetails } from '../../../utils/text';

/** `athleteName` is given when the assignment is not the user's own. */
const MarkDoneButton = ({ assignment, athleteName }) => {
  const { t } = useTranslation('drills');
  const [updateAssignment] = useUpdateDrillAssignmentMutation();
  const isDone = assignment.doneAt !== null;
  const [toggleDone, isBusy] = useAction(
    () => updateAssignment({ assignmentId: assignment.id, body: { isDone: !isDone } }).unwrap(),
    { successMessage: isDone ? t('saved') : t('detail.markedDone') },
  );

  return (
    <Button
      variant={isDone ? 'secondary' : 'primary'}
      icon={isDone ? 'undo' : 'check'}
      label={joinDetails(athleteName, isDone ? t('detail.markNotDone') : t('detail.markDone'))}
      isBusy={isBusy}
      onPress={toggleDone}
    />
  );
};

export default MarkDoneButton;
