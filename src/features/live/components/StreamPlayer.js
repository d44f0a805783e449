import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { IconButton } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { spacing, useTheme } from '../../../theme';

/** The video and its controls, which a tap hides. The parent centres its children. */
const StreamPlayer = ({ url, onError }) => {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const { VideoPlayer } = useServices();
  const isFocused = useIsFocused();
  const [isBuffering, setIsBuffering] = useState(true);
  const [isPaused, setIsPaused] = useState(false);
  const [isFullscreen, setIsFullscreen] = useState(false);
  const [hasControls, setHasControls] = useState(true);

  return (
    <>
      <VideoPlayer
        url={url}
        isPaused={isPaused || !isFocused}
        isFullscreen={isFullscreen}
        onBufferingChange={setIsBuffering}
        onFullscreenExit={() => setIsFullscreen(false)}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => setHasControls(!hasControls)}
        style={StyleSheet.absoluteFill}
      />
      {isBuffering && (
        <ActivityIndicator size="large" color={colors.accent} aria-label={t('stream.buffering')} />
      )}
      {hasControls && !isBuffering && (
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? t('stream.play') : t('stream.pause')}
          onPress={() => setIsPaused(!isPaused)}
        />
      )}
      {hasControls && (
        <IconButton
          icon="fullscreen"
          label={t('stream.fullscreen')}
          onPress={() => setIsFullscreen(true)}
          style={styles.fullscreenButton}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fullscreenButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});

export default StreamPlayer;
