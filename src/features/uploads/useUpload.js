import { useState } from 'react';
import { toApiError } from '../../api/errors';
import { buildMultipartOptions } from '../../api/multipart';
import { useServices } from '../../services/ServicesContext';

const IDLE_STATE = { file: null, fraction: 0, error: null };

/** Uploads a picked file with progress and calls `onUploaded(upload)`. A failure keeps `file`. */
const useUpload = onUploaded => {
  const { apiClient } = useServices();
  const [state, setState] = useState(IDLE_STATE);

  const uploadFile = async file => {
    setState({ ...IDLE_STATE, file });
    try {
      // The generated mutation cannot report progress.
      const response = await apiClient.http.request({
        url: '/uploads',
        method: 'POST',
        onUploadProgress: ({ progress }) =>
          setState(current => ({ ...current, fraction: progress ?? 0 })),
        ...buildMultipartOptions({ file }),
      });
      setState(IDLE_STATE);
      onUploaded(response.data);
    } catch (error) {
      setState({ ...IDLE_STATE, file, error: toApiError(error) });
    }
  };

  return {
    ...state,
    uploadFile,
    retryUpload: () => uploadFile(state.file),
    discardFile: () => setState(IDLE_STATE),
  };
};

export default useUpload;
