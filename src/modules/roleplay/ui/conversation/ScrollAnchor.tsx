import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme';

/** Fits the row of badges under an answer. */
const PREVIOUS_ROW_HEIGHT = 44;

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
