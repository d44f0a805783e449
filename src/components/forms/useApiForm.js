import { yupResolver } from '@hookform/resolvers/yup';
import { useCallback, useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { getErrorMessage, getFieldErrors, isApiError } from '../../api/errors';
import { useServices } from '../../services/ServicesContext';

/**
 * `useForm` with a yup `schema` and a `submitForm` function. An error that `onSubmit` throws is
 * shown beside the field that it names, or else by `SubmitButton`; the input is kept.
 */
const useApiForm = ({ schema, onSubmit, ...options }) => {
  const { crashReporter } = useServices();
  const form = useForm({ resolver: yupResolver(schema), ...options });
  const [blockReasons] = useState(() => new Map());

  /** Refuses submission with `message` until the returned function is called. */
  const blockSubmit = useCallback(
    (name, message) => {
      blockReasons.set(name, message);
      return () => {
        blockReasons.delete(name);
      };
    },
    [blockReasons],
  );

  const showError = error => {
    const fieldErrors = getFieldErrors(error).filter(
      ({ name }) => get(form.getValues(), name) !== undefined,
    );
    fieldErrors.forEach(({ name, message }) =>
      form.setError(name, { message }, { shouldFocus: true }),
    );
    if (fieldErrors.length === 0) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  };

  const submitForm = form.handleSubmit(async values => {
    const [blockReason] = blockReasons.values();
    if (blockReason) {
      form.setError('root', { message: blockReason });
      return;
    }
    try {
      await onSubmit(values);
    } catch (error) {
      if (!isApiError(error)) {
        crashReporter.captureError(error);
      }
      showError(error);
    }
  });

  return { ...form, submitForm, blockSubmit };
};

export default useApiForm;
