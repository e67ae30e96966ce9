import { StyleSheet, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, Row, Text, Touchable } from '@/components';
import { RADII, TARGET_SIZES, useAppTheme } from '@/lib/theme';
import { triggerHaptic } from '@/services';

const CELL_MARGIN = 2;

interface ChoiceGridProps<Value> {
  label: string;
  role: 'radio' | 'checkbox';
  columnCount: number;
  options: { value: Value; label: string; accessibleLabel?: string }[];
  selectedValues: Value[];
  onPress: (value: Value) => void;
}

export function ChoiceGrid<Value>({
  label,
  role,
  columnCount,
  options,
  selectedValues,
  onPress,
}: ChoiceGridProps<Value>) {
  const { colors, tones } = useAppTheme();
  const selectedStyle = { backgroundColor: tones.success.solid, borderColor: colors.primary };
  const unselectedStyle = {
    backgroundColor: colors.background,
    borderColor: colors.outlineVariant,
  };

  function selectValue(value: Value) {
    triggerHaptic('selection');
    onPress(value);
  }

  return (
    <Row
      wrap
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={styles.grid}
    >
      {options.map((option) => {
        const isSelected = selectedValues.includes(option.value);
        return (
          // Rounded down, because a sum of fractional widths can exceed the row and wrap early.
          <View key={option.label} style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>
            <Touchable
              role={role}
              aria-checked={isSelected}
              aria-label={option.accessibleLabel}
              onPress={() => selectValue(option.value)}
              style={[styles.cell, isSelected ? selectedStyle : unselectedStyle]}
            >
              <Text
                variant="labelLarge"
                align="center"
                color={isSelected ? 'onSolid' : 'default'}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {option.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -CELL_MARGIN },
  cell: {
    minHeight: TARGET_SIZES.minimum,
    justifyContent: 'center',
    margin: CELL_MARGIN,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
