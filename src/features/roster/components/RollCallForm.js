import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useDeleteRollCallMutation, useGetRollCallQuery } from '../../../api';
import { selectClockOffsetMs } from '../../../api/connectionSlice';
import {
  DateField,
  IconButton,
  Screen,
  SubmitButton,
  useAction,
  useApiForm,
  useDiscardGuard,
  useToast,
  VirtualList,
} from '../../../components';
import { formatDate, getToday } from '../../../utils/dates';
import { buildMessage, yup } from '../../../utils/validation';
import { useCurrentClub } from '../../clubs/hooks';
import { enqueueSyncItem } from '../../sync/syncQueue';
import { collectStatuses } from '../attendance';
import useQueuedRollCalls from '../useQueuedRollCalls';
import RollCallRow from './RollCallRow';
import RollCallTally from './RollCallTally';

const buildSchema = today =>
  yup.object({
    date: yup
      .string()
      .test('past', buildMessage('roster:errors.future_roll_call_date'), date => date <= today),
  });

/** @param {{roster: import('../../../api/generated/types').Roster}} props */
const RollCallForm = ({ roster, initialDate }) => {
  const { t } = useTranslation('roster');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const today = getToday(useCurrentClub().timezone);
  const [deleteRollCall] = useDeleteRollCallMutation();
  const { group, athletes, latestRollCall } = roster;

  const form = useApiForm({
    schema: buildSchema(today),
    defaultValues: { date: initialDate ?? today },
    onSubmit: () => saveRollCall(),
  });
  const { control } = form;
  const { date } = useWatch({ control });
  // Maps user ids to the statuses that were chosen on this screen.
  const [changes, setChanges] = useState({});
  const { isSubmitting } = useFormState({ control });
  const hasChanges = Object.keys(changes).length > 0;

  const query = useGetRollCallQuery({ groupId: group.id, date });
  const queuedRollCalls = useQueuedRollCalls(group.id, query);
  const statuses = {
    ...collectStatuses([query.currentData, latestRollCall, ...queuedRollCalls], date),
    ...changes,
  };
  const unmarkedAthletes = athletes.filter(({ id }) => !statuses[id]);

  const markAthletes = (people, status) =>
    setChanges({ ...changes, ...Object.fromEntries(people.map(({ id }) => [id, status])) });

  const saveRollCall = async () => {
    const body = {
      date,
      enteredAt: new Date(Date.now() + clockOffsetMs).toISOString(),
      // The other statuses can be older than the server's, which sending them would overwrite.
      records: Object.entries(changes).map(([userId, status]) => ({ userId, status })),
    };
    const label = t('rollCall.syncLabel', { group: group.name, date: formatDate(date) });
    await dispatch(
      enqueueSyncItem({ kind: 'attendance', args: { groupId: group.id, body }, label }),
    );
    showToast(t('rollCall.saved'));
    navigation.goBack();
  };

  const [removeRollCall, isRemoving] = useAction(
    async () => {
      await deleteRollCall({ groupId: group.id, date }).unwrap();
      navigation.goBack();
    },
    {
      successMessage: t('rollCall.deleted'),
      confirmation: {
        title: t('rollCall.deleteTitle'),
        message: t('rollCall.deleteMessage', { date: formatDate(date) }),
        confirmLabel: t('actions.delete'),
        isDestructive: true,
      },
    },
  );
  useDiscardGuard(hasChanges && !isSubmitting && !isRemoving);

  const header = (
    <>
      <DateField control={control} name="date" label={t('practice:date')} maxDate={today} />
      <RollCallTally
        statuses={statuses}
        isComplete={unmarkedAthletes.length === 0}
        onMarkPresent={() => markAthletes(unmarkedAthletes, 'present')}
      />
    </>
  );

  return (
    <Screen
      title={t('rollCall.title')}
      subtitle={group.name}
      actions={
        query.currentData?.records.length > 0 && (
          <IconButton icon="delete-outline" label={t('actions.delete')} onPress={removeRollCall} />
        )
      }
      footer={<SubmitButton form={form} label={t('rollCall.save')} disabled={!hasChanges} />}
    >
      <VirtualList
        items={athletes}
        header={header}
        renderItem={({ item }) => (
          <RollCallRow
            athlete={item}
            status={statuses[item.id]}
            onChange={status => markAthletes([item], status)}
          />
        )}
      />
    </Screen>
  );
};

export default RollCallForm;
