import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../controls/Button';
import Banner from '../feedback/Banner';

/** Submits a `useApiForm` form. A failure shows above the button, since its field may be off screen. */
const SubmitButton = ({ form, label, ...props }) => {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {Object.keys(errors).length > 0 && (
        <Banner tone="danger" message={errors.root?.message ?? t('form.checkFields')} />
      )}
      <Button
        label={label ?? t('actions.save')}
        isBusy={isSubmitting}
        onPress={() => form.submitForm()}
        {...props}
      />
    </>
  );
};

export default SubmitButton;
