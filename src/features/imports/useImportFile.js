import { useState } from 'react';
import { isApiError } from '../../api/errors';
import { useServices } from '../../services/ServicesContext';

const IDLE_STATE = { file: null, preview: null, error: null, isChecking: false };

/**
 * Picks a CSV or XLSX file and previews it with `requestPreview(file, options)`, which resolves to
 * the server's dry run. `checkFile(options)` repeats the dry run, for example with a new option.
 */
const useImportFile = requestPreview => {
  const { crashReporter, filePicker } = useServices();
  const [state, setState] = useState(IDLE_STATE);

  const showError = (file, error) => {
    if (!isApiError(error)) {
      crashReporter.captureError(error);
    }
    setState({ ...IDLE_STATE, file, error });
  };

  const previewFile = async (file, options) => {
    setState({ ...IDLE_STATE, file, isChecking: true });
    try {
      setState({ ...IDLE_STATE, file, preview: await requestPreview(file, options) });
    } catch (error) {
      showError(file, error);
    }
  };

  const pickFile = async () => {
    try {
      const file = await filePicker.pickFile(['table']);
      if (file) {
        await previewFile(file);
      }
    } catch (error) {
      showError(null, error);
    }
  };

  return {
    ...state,
    isValid: state.preview?.errorCount === 0,
    pickFile,
    checkFile: options => previewFile(state.file, options),
    discardFile: () => setState(IDLE_STATE),
  };
};

export default useImportFile;
