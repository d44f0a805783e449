import { useTranslation } from 'react-i18next';
import { Sheet, SubmitButton, TextField, useApiForm } from '../../../components';
import { yup } from '../../../utils/validation';

const MAX_NOTE_LENGTH = 300;

const schema = yup.object({ note: yup.string().trim().max(MAX_NOTE_LENGTH) });

const RejectionSheet = ({ onReject, onClose }) => {
  const { t } = useTranslation('documents');
  const form = useApiForm({
    schema,
    defaultValues: { note: '' },
    onSubmit: async ({ note }) => {
      await onReject(note);
      onClose();
    },
  });
  return (
    <Sheet
      title={t('review.rejectTitle')}
      onClose={onClose}
      footer={<SubmitButton form={form} variant="danger" label={t('review.reject')} />}
    >
      <TextField
        control={form.control}
        name="note"
        label={t('review.note')}
        placeholder={t('review.notePlaceholder')}
        hint={t('review.noteHint')}
        multiline
      />
    </Sheet>
  );
};

export default RejectionSheet;
