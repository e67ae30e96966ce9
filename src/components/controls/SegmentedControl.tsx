import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TARGET_SIZES, useAppTheme } from '@/lib/theme';

import { MAX_CHROME_FONT_SCALE } from '../text/font-scale';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { tones } = useAppTheme();

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: tones.neutral.tint }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? tones.success.solid : 'transparent';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View collapsable={false} style={[styles.segment, { backgroundColor }]}>
              <Text
                variant="labelMedium"
                color={isSelected ? 'onSolid' : 'neutral'}
                align="center"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.control },
  target: {
    flex: 1,
    minHeight: TARGET_SIZES.minimum,
    padding: SPACING.xs,
    borderRadius: RADII.control,
  },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: RADII.small },
});
