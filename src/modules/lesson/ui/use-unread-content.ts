import { useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The bottom padding of the screen and of the document, which holds no text. */
const END_TOLERANCE = 32;
/** Below 1, so that the line at the bottom edge stays visible. */
const PAGE_SCROLL_RATIO = 0.8;

/** Whether a scroll view has content below its viewport that has never been scrolled into view. */
export function useUnreadContent() {
  const ref = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const endOffset = contentHeight - viewportHeight - END_TOLERANCE;

  const listeners: ScrollViewProps = {
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
    onScroll: ({ nativeEvent }) => {
      offsetRef.current = nativeEvent.contentOffset.y;
      if (offsetRef.current >= endOffset) setHasReachedEnd(true);
    },
  };

  function scrollPageDown() {
    const y = offsetRef.current + viewportHeight * PAGE_SCROLL_RATIO;
    ref.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return {
    scrollViewProps: { ref, ...listeners },
    hasUnreadContent: endOffset > 0 && !hasReachedEnd,
    scrollPageDown,
  };
}
