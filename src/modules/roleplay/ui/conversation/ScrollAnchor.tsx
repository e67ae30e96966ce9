import { useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ScrollView } from 'react-native';

import { SPACING } from '@/lib/theme';

/** Fits the row of badges under an answer. */
const PREVIOUS_ROW_HEIGHT = 44;

/**
 * Scrolls to a `ScrollAnchor` instead of to the end, so that the start of a banner or a prompt
 * stays visible when the new content is taller than the viewport.
 */
export function useScrollAnchor() {
  const scrollViewRef = useRef<ScrollView>(null);
  const anchorOffset = useRef(0);

  async function scrollToAnchor() {
    const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
    scrollViewRef.current?.scrollTo({ y: anchorOffset.current, animated });
  }

  function moveAnchor(offset: number) {
    anchorOffset.current = Math.max(0, offset);
    void scrollToAnchor();
  }

  return { scrollViewRef, scrollToAnchor, moveAnchor };
}

interface ScrollAnchorProps {
  showsPreviousRow?: boolean;
  onMove: (offset: number) => void;
}

/** A direct child of the scroll view's content. */
export function ScrollAnchor({ showsPreviousRow = false, onMove }: ScrollAnchorProps) {
  const margin = showsPreviousRow ? PREVIOUS_ROW_HEIGHT : SPACING.sm;
  return (
    <View
      onLayout={({ nativeEvent }) => onMove(nativeEvent.layout.y - margin)}
      style={styles.anchor}
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the gap that the container adds for this child.
  anchor: { marginBottom: -SPACING.md },
});
