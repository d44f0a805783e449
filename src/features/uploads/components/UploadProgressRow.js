import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errors';
import { ListRow, ProgressBar, Row, TextButton } from '../../../components';

/** The running or failed upload of `transfer`, the result of `useUpload`. */
const UploadProgressRow = ({ transfer }) => {
  const { t } = useTranslation('uploads');
  if (!transfer.error) {
    return (
      <ListRow icon="cloud-upload-outline" title={transfer.file.name}>
        <ProgressBar fraction={transfer.fraction} label={t('uploading')} />
      </ListRow>
    );
  }
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="danger"
      title={transfer.file.name}
      subtitle={getErrorMessage(transfer.error)}
    >
      <Row gap="lg" wrap>
        <TextButton label={t('actions.retry')} onPress={transfer.retryUpload} />
        <TextButton label={t('actions.discard')} color="danger" onPress={transfer.discardFile} />
      </Row>
    </ListRow>
  );
};

export default UploadProgressRow;
