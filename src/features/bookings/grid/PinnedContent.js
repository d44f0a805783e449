import { useContext } from 'react';
import { Animated, StyleSheet } from 'react-native';
import ViewportContext from './ViewportContext';

const MIN_CONTENT_HEIGHT = 150;

/** Keeps the content of a cell in view while a cell that is taller than the screen scrolls. */
const PinnedContent = ({ frame, children }) => {
  const viewport = useContext(ViewportContext);
  const height = Math.max(viewport.height, MIN_CONTENT_HEIGHT);
  const maxOffset = frame.height - height;
  if (maxOffset <= 0) {
    return children;
  }

  const top = viewport.rowsOffset + frame.top;
  const translateY = viewport.scrollY.interpolate({
    inputRange: [top, top + maxOffset],
    outputRange: [0, maxOffset],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View style={[styles.content, { height, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  content: {
    position: 'absolute',
    top: 0,
    left: 2,
    right: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default PinnedContent;
