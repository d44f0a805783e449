import { useEffect, useRef } from 'react';
import { View } from 'react-native';

const VIDEO_STYLE = { width: '100%', height: '100%' };

const VideoPlayer = ({
  url,
  isPaused,
  isFullscreen,
  onBufferingChange,
  onFullscreenExit,
  onError,
  style,
}) => {
  const videoRef = useRef(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current.pause();
    } else if (videoRef.current.readyState > 0) {
      videoRef.current.play();
    }
  }, [isPaused]);

  useEffect(() => {
    videoRef.current.onfullscreenchange = () => document.fullscreenElement || onFullscreenExit();
    if (isFullscreen && !document.fullscreenElement) {
      videoRef.current.requestFullscreen();
    }
  }, [isFullscreen, onFullscreenExit]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={url}
        autoPlay={!isPaused}
        muted
        loop
        style={VIDEO_STYLE}
        onWaiting={() => onBufferingChange(true)}
        onCanPlay={() => onBufferingChange(false)}
        onError={onError}
      />
    </View>
  );
};

export default VideoPlayer;
