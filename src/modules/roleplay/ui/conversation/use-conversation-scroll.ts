import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo, type ScrollView, type ScrollViewProps } from 'react-native';

import {
  calculateBannerEndOffset,
  calculateScrollOffset,
  isBannerEndBelowViewport,
  type ConversationLayout,
} from '../../logic/scroll-offset';

const SCROLL_EVENT_INTERVAL_MS = 16;

const INITIAL_LAYOUT: ConversationLayout = {
  viewportHeight: 0,
  contentHeight: 0,
  anchorOffset: 0,
  banner: { y: 0, height: 0 },
  taskHeight: 0,
};

/**
 * Scrolls to a `ScrollAnchor` instead of to the end, so that the start of a banner or a prompt
 * stays visible when the new content is taller than the viewport. While `revealsTask` is true, the
 * task card takes priority.
 */
export function useConversationScroll(revealsTask: boolean) {
  const scrollViewRef = useRef<ScrollView>(null);
  const layout = useRef(INITIAL_LAYOUT);
  const isTaskRevealed = useRef(revealsTask);
  /** A dragged conversation stays in position when the composer resizes the viewport. */
  const isDragged = useRef(false);
  const [isBannerCutOff, setIsBannerCutOff] = useState(false);

  async function scrollTo(calculateOffset: () => number) {
    const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
    // Calculated after the await, so that it includes the other layout events of this render.
    const y = calculateOffset();
    scrollViewRef.current?.scrollTo({ y, animated });
    setIsBannerCutOff(isBannerEndBelowViewport(layout.current, y));
  }

  function recordLayout(changes: Partial<ConversationLayout>) {
    layout.current = { ...layout.current, ...changes };
  }

  /** Records `changes` and scrolls. */
  function applyLayout(changes: Partial<ConversationLayout> = {}) {
    recordLayout(changes);
    isDragged.current = false;
    void scrollTo(() => calculateScrollOffset(layout.current, isTaskRevealed.current));
  }

  const reapplyLayout = useEffectEvent(() => applyLayout());
  useEffect(() => {
    isTaskRevealed.current = revealsTask;
    reapplyLayout();
  }, [revealsTask]);

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onLayout: ({ nativeEvent }) => {
      recordLayout({ viewportHeight: nativeEvent.layout.height });
      if (!isDragged.current) applyLayout();
    },
    onContentSizeChange: (_, contentHeight) => recordLayout({ contentHeight }),
    onScrollBeginDrag: () => {
      isDragged.current = true;
    },
    onScroll: ({ nativeEvent }) =>
      setIsBannerCutOff(isBannerEndBelowViewport(layout.current, nativeEvent.contentOffset.y)),
  };

  return {
    scrollViewRef,
    scrollViewProps,
    isBannerCutOff,
    recordLayout,
    applyLayout,
    scrollToBannerEnd: () => scrollTo(() => calculateBannerEndOffset(layout.current)),
  };
}
