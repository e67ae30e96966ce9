import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** The bottom padding of the screen and of its last card, which holds no content. */
const END_TOLERANCE = 32;

/**
 * Reports whether a scroll view has content below its viewport. The returned `listeners` also
 * call those of `scrollViewProps`.
 */
export function useScrollOverflow(scrollViewProps: ScrollViewProps) {
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>) {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    setHasContentBelow(contentHeight - viewportHeight - offset > END_TOLERANCE);
  }

  const listeners: ScrollViewProps = {
    onLayout: (event) => {
      updateMetrics({ viewportHeight: event.nativeEvent.layout.height });
      scrollViewProps.onLayout?.(event);
    },
    onContentSizeChange: (width, height) => {
      updateMetrics({ contentHeight: height });
      scrollViewProps.onContentSizeChange?.(width, height);
    },
    onScroll: (event) => {
      updateMetrics({ offset: event.nativeEvent.contentOffset.y });
      scrollViewProps.onScroll?.(event);
    },
  };

  return { hasContentBelow, listeners };
}
