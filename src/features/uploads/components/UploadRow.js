import { Image, StyleSheet } from 'react-native';
import { IconTile, ListRow } from '../../../components';
import { radius } from '../../../theme';

/** @param {{upload: import('../../../api/generated/types').Upload}} props */
const UploadRow = ({ upload, ...props }) => (
  <ListRow
    title={upload.fileName}
    leading={
      upload.contentType.startsWith('image/') ? (
        <Image source={{ uri: upload.url }} style={styles.thumbnail} />
      ) : (
        <IconTile icon="file-pdf-box" />
      )
    }
    {...props}
  />
);

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: radius.tile },
});

export default UploadRow;
