import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services/ServicesContext';
import { useStyles } from '../../theme';
import IconButton from '../controls/IconButton';
import FileContent from '../display/FileContent';
import ScreenHeader from '../layout/ScreenHeader';
import Text from '../Text';
import Overlay from './Overlay';
import useAction from './useAction';

/**
 * Shows an uploaded image or PDF full screen, or nothing while `file` is null.
 *
 * @param {{file: import('../../api/generated/types').Upload | null}} props
 */
const FileViewer = ({ file, title, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { sharing } = useServices();

  // On iOS the overlay would cover the share sheet.
  const [shareFile] = useAction(() => {
    onClose();
    return sharing.shareRemoteFile({
      fileName: file.fileName,
      type: file.contentType,
      url: file.url,
    });
  });

  if (!file) {
    return null;
  }
  // An Android modal is a separate window, which needs its own gesture root.
  return (
    <Overlay onClose={onClose}>
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, styles.viewer, { paddingBottom: insets.bottom }]}
      >
        <ScreenHeader
          isRoot
          actions={
            <IconButton icon="share-variant" label={t('actions.share')} onPress={shareFile} />
          }
        >
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title ?? file.fileName}
          </Text>
        </ScreenHeader>
        <FileContent key={file.id} file={file} isZoomable />
      </GestureHandlerRootView>
    </Overlay>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    viewer: { backgroundColor: colors.background },
    title: { flex: 1 },
  });

export default FileViewer;
