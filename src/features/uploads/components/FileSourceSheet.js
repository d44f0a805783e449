import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errors';
import { Banner, ListGroup, ListRow, Sheet } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

/** Offers the camera, the photo library and files. After a denied permission it offers files. */
const FileSourceSheet = ({ title, kinds, onPick, onClose }) => {
  const { t } = useTranslation('uploads');
  const { filePicker, imagePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [error, setError] = useState(null);
  const hasPhotoSources = kinds.includes('image') && error?.code !== 'permission_denied';

  const openPicker = async pickFile => {
    setIsPicking(true);
    try {
      const file = await pickFile();
      onClose();
      if (file) {
        onPick(file);
      }
    } catch (pickerError) {
      setError(pickerError);
      setIsPicking(false);
    }
  };

  if (isPicking) {
    return null;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {error && <Banner tone="warning" message={getErrorMessage(error)} />}
      <ListGroup>
        {hasPhotoSources && (
          <ListRow
            icon="camera"
            title={t('camera')}
            onPress={() => openPicker(imagePicker.takePhoto)}
          />
        )}
        {hasPhotoSources && (
          <ListRow
            icon="image-multiple"
            title={t('library')}
            onPress={() => openPicker(imagePicker.pickPhoto)}
          />
        )}
        <ListRow
          icon="folder"
          title={t('file')}
          onPress={() => openPicker(() => filePicker.pickFile(kinds))}
        />
      </ListGroup>
    </Sheet>
  );
};

export default FileSourceSheet;
