import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import useUpload from './useUpload';

/** `useUpload` for the field `name`. Its `useApiForm` form cannot be submitted without the picked file. */
const useFieldUpload = ({ blockSubmit, clearErrors }, name, onUploaded) => {
  const { t } = useTranslation('uploads');
  const transfer = useUpload(onUploaded);
  const message = transfer.file && t(transfer.error ? 'blocked.failed' : 'blocked.uploading');

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const unblockSubmit = blockSubmit(name, message);
    return () => {
      unblockSubmit();
      clearErrors('root');
    };
  }, [blockSubmit, clearErrors, name, message]);

  return transfer;
};

export default useFieldUpload;
