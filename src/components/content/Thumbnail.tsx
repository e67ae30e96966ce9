import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/lib/theme';

/** Frames an illustration as the `leading` element of a `ListCard`. */
export function Thumbnail({ children }: PropsWithChildren) {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    width: 84,
    height: 72,
    marginLeft: -SPACING.xs,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
});
