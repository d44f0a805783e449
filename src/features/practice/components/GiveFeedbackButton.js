import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useCreatePracticeFeedbackMutation } from '../../../api';
import { Button, Sheet, SubmitButton, TextField, useApiForm, useToast } from '../../../components';
import { yup } from '../../../utils/validation';

const MAX_FEEDBACK_LENGTH = 2000;

const schema = yup.object({ body: yup.string().trim().required().max(MAX_FEEDBACK_LENGTH) });

const buildEmptyFeedback = () => ({ id: generateUuid(), body: '' });

/** The form outlives its sheet, so closing the sheet keeps the draft. */
const GiveFeedbackButton = ({ sessionId }) => {
  const { t } = useTranslation('practice');
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [createFeedback] = useCreatePracticeFeedbackMutation();
  const form = useApiForm({
    schema,
    defaultValues: buildEmptyFeedback(),
    onSubmit: async body => {
      await createFeedback({ sessionId, body }).unwrap();
      form.reset(buildEmptyFeedback());
      setIsOpen(false);
      showToast(t('feedback.sent'));
    },
  });

  return (
    <>
      <Button
        icon="comment-edit-outline"
        label={t('feedback.write')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('feedback.write')}
          onClose={() => setIsOpen(false)}
          footer={<SubmitButton form={form} label={t('feedback.send')} />}
        >
          <TextField
            control={form.control}
            name="body"
            label={t('feedback.title')}
            hint={t('feedback.hint')}
            multiline
          />
        </Sheet>
      )}
    </>
  );
};

export default GiveFeedbackButton;
