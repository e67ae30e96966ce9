import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useAppTheme } from '@/lib/theme';

import { Icon } from '../text/Icon';

/** A chevron on the top edge of a pinned bar. It takes no height and no touches. */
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
  anchor: { alignItems: 'center', pointerEvents: 'none', zIndex: 1 },
  tab: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADII.control,
    borderTopRightRadius: RADII.control,
  },
});
