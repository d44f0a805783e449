import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, ListGroup, Row, TextButton } from '../../../components';
import FileSourceSheet from '../../uploads/components/FileSourceSheet';
import UploadProgressRow from '../../uploads/components/UploadProgressRow';
import useFieldUpload from '../../uploads/useFieldUpload';

/** A form field whose value is `{url}` for the current photo, a new upload, or null. */
const PhotoField = ({ form, name, personName }) => {
  const { t } = useTranslation('profile');
  const { field } = useController({ control: form.control, name });
  const [isChoosing, setIsChoosing] = useState(false);
  const transfer = useFieldUpload(form, name, field.onChange);
  const actionLabel = field.value ? t('photo.change') : t('uploads:addPhoto');

  return (
    <Column gap="xs">
      <Column align="center">
        <Avatar person={{ name: personName, photoUrl: field.value?.url }} size={96} isProminent />
      </Column>
      {transfer.file ? (
        <ListGroup>
          <UploadProgressRow transfer={transfer} />
        </ListGroup>
      ) : (
        <Row gap="xl" justify="center">
          <TextButton icon="camera" label={actionLabel} onPress={() => setIsChoosing(true)} />
          {field.value && (
            <TextButton
              label={t('actions.remove')}
              color="danger"
              onPress={() => field.onChange(null)}
            />
          )}
        </Row>
      )}
      {isChoosing && (
        <FileSourceSheet
          title={actionLabel}
          kinds={['image']}
          onPick={transfer.uploadFile}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Column>
  );
};

export default PhotoField;
