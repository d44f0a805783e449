import { useState } from 'react';
import { getErrorMessage, isApiError } from '../../api/errors';
import { useServices } from '../../services/ServicesContext';
import { useConfirmation } from './ConfirmationProvider';
import { useToast } from './ToastProvider';

/**
 * Wraps a button's asynchronous `action` and returns `[runAction, isRunning]`. It asks first if
 * `confirmation` is given, and shows `successMessage` or the error in a toast.
 */
const useAction = (action, { confirmation, successMessage } = {}) => {
  const { crashReporter } = useServices();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);

  const runAction = async (...args) => {
    if (confirmation && !(await requestConfirmation(confirmation))) {
      return;
    }
    setIsRunning(true);
    try {
      await action(...args);
      if (successMessage) {
        showToast(successMessage);
      }
    } catch (error) {
      if (!isApiError(error)) {
        crashReporter.captureError(error);
      }
      showToast(getErrorMessage(error), 'danger');
    } finally {
      setIsRunning(false);
    }
  };

  return [runAction, isRunning];
};

export default useAction;
