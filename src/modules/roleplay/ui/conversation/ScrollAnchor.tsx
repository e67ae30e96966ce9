import { useRef } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SPACING } from '@/lib/theme';

/** Fits the row of badges under an answer. */
const PREVIOUS_ROW_HEIGHT = 44;

interface ScrollAnchorProps {
  showsPreviousRow?: boolean;
  onFirstLayout: (layout: { anchorOffset: number }) => void;
  /** Content above the anchor has changed height, as it does when a model phrase opens. */
  onMove: (layout: { anchorOffset: number }) => void;
}

/** A direct child of the scroll view's content. */
export function ScrollAnchor({
  showsPreviousRow = false,
  onFirstLayout,
  onMove,
}: ScrollAnchorProps) {
  const margin = showsPreviousRow ? PREVIOUS_ROW_HEIGHT : SPACING.sm;
  const isMeasured = useRef(false);

  function reportLayout({ nativeEvent }: LayoutChangeEvent) {
    const layout = { anchorOffset: nativeEvent.layout.y - margin };
    if (isMeasured.current) onMove(layout);
    else onFirstLayout(layout);
    isMeasured.current = true;
  }

  return <View onLayout={reportLayout} style={styles.anchor} />;
}

const styles = StyleSheet.create({
  // Cancels the gap that the container adds for this child.
  anchor: { marginBottom: -SPACING.md },
});
