import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Screen from '../layout/Screen';
import ScrollContent from '../layout/ScrollContent';
import SubmitButton from './SubmitButton';
import useDiscardGuard from './useDiscardGuard';

/** A screen for a `useApiForm` form. Its `onSubmit` navigates away or resets the form. */
const FormScreen = ({ form, submitLabel, children, ...screenProps }) => {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useDiscardGuard(isDirty && !isSubmitting);

  return (
    <Screen footer={<SubmitButton form={form} label={submitLabel} />} {...screenProps}>
      <ScrollContent contentStyle={styles.content}>{children}</ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});

export default FormScreen;
