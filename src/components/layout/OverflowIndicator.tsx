import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useAppTheme } from '@/lib/theme';

import { Icon } from '../text/Icon';

/** A chevron above a pinned bar, in the page margin. It takes no height and no touches. */
export function OverflowIndicator() {
  const { tones } = useAppTheme();
  return (
    <View testID="overflow-indicator" style={styles.anchor}>
      <View style={[styles.tab, { backgroundColor: tones.success.tint }]}>
        <Icon icon={ChevronDown} color="success" size={18} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { alignItems: 'flex-end', pointerEvents: 'none', zIndex: 1 },
  tab: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: SPACING.xs,
    borderTopLeftRadius: RADII.control,
  },
});
