import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileContent, FileViewer, Icon, Touchable } from '../../../components';
import { radius, spacing, useStyles } from '../../../theme';

/**
 * An image or the top of a PDF, which opens full screen when pressed.
 *
 * @param {{file: import('../../../api/generated/types').Upload}} props
 */
const FilePreview = ({ file, title }) => {
  const { t } = useTranslation('documents');
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.frame}>
      <FileContent key={file.id} file={file} />
      <Touchable
        aria-label={t('file.open', { title })}
        onPress={() => setIsOpen(true)}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.zoomHint}>
          <Icon name="arrow-expand" size={16} color="onBadge" />
        </View>
      </Touchable>
      <FileViewer file={isOpen ? file : null} title={title} onClose={() => setIsOpen(false)} />
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: { aspectRatio: 1.73, overflow: 'hidden', borderRadius: radius.control },
    zoomHint: {
      position: 'absolute',
      right: spacing.sm,
      bottom: spacing.sm,
      padding: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.scrim,
    },
  });

export default FilePreview;
