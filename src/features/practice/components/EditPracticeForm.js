import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  Button,
  FormScreen,
  ListGroup,
  ListRow,
  TextField,
  useAction,
  useApiForm,
  useToast,
} from '../../../components';
import { yup } from '../../../utils/validation';
import { formatScore } from '../../disciplines/scores';
import { deleteSession, saveSession } from '../sessionSync';
import PracticeDateField, { practiceDateSchema } from './PracticeDateField';

const MAX_NOTES_LENGTH = 2000;

const buildSchema = savedDate =>
  yup.object({
    // A session dated further east can be in this device's future, and must stay editable.
    date: yup.lazy(date => (date === savedDate ? yup.string() : practiceDateSchema)),
    notes: yup.string().trim().max(MAX_NOTES_LENGTH),
  });

const EditPracticeForm = ({ session, discipline }) => {
  const { t } = useTranslation('practice');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useApiForm({
    schema: buildSchema(session.date),
    defaultValues: { date: session.date, notes: session.notes },
    onSubmit: async values => {
      await dispatch(saveSession({ ...session, ...values }));
      showToast(t('saved'));
      navigation.goBack();
    },
  });

  const [removeSession, isRemoving] = useAction(
    async () => {
      form.reset();
      await dispatch(deleteSession(session));
      navigation.popTo('Tabs', { screen: 'Training', params: { tab: 'practice' } });
    },
    {
      successMessage: t('delete.success'),
      confirmation: {
        title: t('delete.title'),
        message: t('delete.message'),
        confirmLabel: t('actions.delete'),
        isDestructive: true,
      },
    },
  );

  return (
    <FormScreen form={form} title={t('edit.title')} subtitle={t(`disciplines.${discipline.key}`)}>
      <PracticeDateField control={form.control} />
      <TextField
        control={form.control}
        name="notes"
        label={t('notes')}
        placeholder={t('edit.notesPlaceholder')}
        multiline
      />
      {session.status === 'finished' && (
        <ListGroup>
          <ListRow
            icon="bullseye-arrow"
            title={t('edit.scores')}
            subtitle={session.series.map(({ score }) => formatScore(score, discipline)).join(' · ')}
            onPress={() => navigation.popTo('PracticeEntry', { sessionId: session.id })}
          />
        </ListGroup>
      )}
      <Button
        variant="danger"
        icon="delete-outline"
        label={t('delete.action')}
        isBusy={isRemoving}
        onPress={removeSession}
      />
    </FormScreen>
  );
};

export default EditPracticeForm;
