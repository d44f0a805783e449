import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { spacing, useStyles, useTheme } from '../../theme';
import TextButton from '../controls/TextButton';
import Icon from '../Icon';
import Text from '../Text';
import ZoomableImage from './ZoomableImage';

/**
 * Fills its parent with an image or a PDF. Give it a new `key` for another file.
 *
 * @param {{file: import('../../api/generated/types').Upload}} props
 */
const FileContent = ({ file, isZoomable, onLoad }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { PdfViewer } = useServices();
  const [status, setStatus] = useState('loading');
  const ImageView = isZoomable ? ZoomableImage : Image;

  const handlers = {
    onLoad: () => {
      setStatus('loaded');
      onLoad?.();
    },
    onError: () => setStatus('failed'),
  };

  if (status === 'failed') {
    return (
      <View style={[styles.content, styles.message]}>
        <Icon name="file-alert-outline" size={28} color="textMuted" />
        <Text role="alert" variant="bodySmall" color="textMuted" align="center">
          {t('states.fileLoadFailed')}
        </Text>
        <TextButton
          icon="refresh"
          label={t('actions.retry')}
          onPress={() => setStatus('loading')}
        />
      </View>
    );
  }
  return (
    <View aria-busy={status === 'loading'} style={styles.content}>
      {file.contentType === 'application/pdf' ? (
        <PdfViewer url={file.url} style={styles.content} {...handlers} />
      ) : (
        <ImageView
          alt={file.fileName}
          source={{ uri: file.url }}
          resizeMode="contain"
          style={styles.content}
          {...handlers}
        />
      )}
      {status === 'loading' && (
        <ActivityIndicator color={colors.accentText} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    content: { flex: 1, backgroundColor: colors.surfaceMuted },
    message: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      padding: spacing.lg,
    },
  });

export default FileContent;
