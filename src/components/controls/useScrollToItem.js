import { useRef } from 'react';

const SCROLL_MARGIN = 96;

/**
 * Keeps the selected item of a horizontal bar in view. Call `scrollToItem` from its `onLayout`,
 * which fires on selection because the bolder label changes its width.
 */
const useScrollToItem = () => {
  const scrollViewRef = useRef(null);
  const scrollToItem = event =>
    scrollViewRef.current?.scrollTo({ x: event.nativeEvent.layout.x - SCROLL_MARGIN });
  return { scrollViewRef, scrollToItem };
};

export default useScrollToItem;
