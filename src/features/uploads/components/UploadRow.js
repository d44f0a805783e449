import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { FileViewer, IconButton, IconTile, ListRow, Row } from '../../../components';
import { radius, spacing } from '../../../theme';

/** @param {{upload: import('../../../api/generated/types').Upload}} props */
const UploadRow = ({ upload, onRemove }) => {
  const { t } = useTranslation('uploads');
  const [isViewing, setIsViewing] = useState(false);
  const thumbnail = upload.contentType.startsWith('image/') ? (
    <Image source={{ uri: upload.url }} resizeMethod="resize" style={styles.thumbnail} />
  ) : (
    <IconTile icon="file-pdf-box" />
  );

  return (
    <>
      <Row style={styles.row}>
        <ListRow
          title={upload.fileName}
          leading={thumbnail}
          onPress={() => setIsViewing(true)}
          style={styles.file}
        />
        <IconButton
          variant="plain"
          icon="close"
          label={t('remove', { name: upload.fileName })}
          onPress={onRemove}
        />
      </Row>
      <FileViewer
        file={isViewing ? upload : null}
        title={upload.fileName}
        onClose={() => setIsViewing(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: spacing.xs },
  file: { flex: 1, paddingRight: spacing.xs },
  thumbnail: { width: 40, height: 40, borderRadius: radius.tile },
});

export default UploadRow;
