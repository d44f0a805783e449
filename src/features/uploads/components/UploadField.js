import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, ListGroup, ListRow } from '../../../components';
import useFieldUpload from '../useFieldUpload';
import FileSourceSheet from './FileSourceSheet';
import UploadProgressRow from './UploadProgressRow';
import UploadRow from './UploadRow';

const FORMAT_NAMES = { image: 'JPEG, PNG', pdf: 'PDF' };

/** A form field whose value is an array of at most `maxCount` uploads. */
const UploadField = ({ form, name, label, hint, kinds = ['image', 'pdf'], maxCount = 1 }) => {
  const { t } = useTranslation('uploads');
  const { field, fieldState } = useController({ control: form.control, name });
  const [isChoosing, setIsChoosing] = useState(false);
  const transfer = useFieldUpload(form, name, upload =>
    field.onChange([...form.getValues(name), upload]),
  );

  const removeUpload = upload => field.onChange(field.value.filter(({ id }) => id !== upload.id));

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <ListGroup>
        {field.value.map(upload => (
          <UploadRow key={upload.id} upload={upload} onRemove={() => removeUpload(upload)} />
        ))}
        {transfer.file && <UploadProgressRow transfer={transfer} />}
        {!transfer.file && field.value.length < maxCount && (
          <ListRow
            icon="paperclip"
            title={kinds.includes('pdf') ? t('addFile') : t('addPhoto')}
            subtitle={t('limits', { formats: kinds.map(kind => FORMAT_NAMES[kind]).join(', ') })}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </ListGroup>
      {isChoosing && (
        <FileSourceSheet
          title={label}
          kinds={kinds}
          onPick={transfer.uploadFile}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  );
};

export default UploadField;
