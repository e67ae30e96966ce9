import { useRef } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';

import { calculateScrollOffset, type ConversationLayout } from '../../logic/scroll-offset';

/**
 * Scrolls to a `ScrollAnchor` instead of to the end, so that the start of a banner or a prompt
 * stays visible when the new content is taller than the viewport.
 */
export function useConversationScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const layout = useRef({ viewportHeight: 0, anchorOffset: 0, banner: { y: 0, height: 0 } });

  async function updateLayout(changes: Partial<ConversationLayout>) {
    layout.current = { ...layout.current, ...changes };
    const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
    scrollViewRef.current?.scrollTo({ y: calculateScrollOffset(layout.current), animated });
  }

  return { scrollViewRef, updateLayout };
}
