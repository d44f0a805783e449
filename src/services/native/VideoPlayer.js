import Video from 'react-native-video';

const VideoPlayer = ({
  url,
  isPaused,
  isFullscreen,
  onBufferingChange,
  onFullscreenExit,
  onError,
  style,
}) => (
  <Video
    source={{ uri: url }}
    paused={isPaused}
    fullscreen={isFullscreen}
    controls={isFullscreen}
    resizeMode="contain"
    onLoadStart={() => onBufferingChange(true)}
    onLoad={() => onBufferingChange(false)}
    onBuffer={({ isBuffering }) => onBufferingChange(isBuffering)}
    onFullscreenPlayerDidDismiss={onFullscreenExit}
    onError={onError}
    style={style}
  />
);

export default VideoPlayer;
