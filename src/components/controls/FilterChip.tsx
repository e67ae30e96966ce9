import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, StyleSheet, type AccessibilityProps } from 'react-native';

import { RADII, SPACING, useAppTheme } from '@/lib/theme';

import { Row } from '../layout/Flex';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface FilterChipProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  selected?: boolean;
  /** Adds a chevron, for a chip that opens a `SelectSheet`. */
  dropdown?: boolean;
}

export function FilterChip({
  label,
  onPress,
  icon,
  selected = false,
  dropdown = false,
  ...accessibilityProps
}: FilterChipProps) {
  const { tones } = useAppTheme();
  const tone = selected ? 'success' : 'neutral';

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      {...accessibilityProps}
    >
      <Row gap="xs" justify="center" style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon icon={icon} color={tone} size={18} />}
        <Text variant="labelMedium" color={tone}>
          {label}
        </Text>
        {dropdown && <Icon icon={ChevronDown} color={tone} size={18} />}
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The padding extends the 40 dp chip to a 48 dp target.
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  pressed: { opacity: 0.6 },
  chip: { minHeight: 40, paddingHorizontal: SPACING.md, borderRadius: RADII.full },
});
