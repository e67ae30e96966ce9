import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { IconDisc, MAX_CHROME_FONT_SCALE, Text, Touchable } from '@/components';
import { RADII, SPACING, TARGET_SIZES } from '@/lib/theme';

interface SideActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A captioned disc beside the microphone. */
export function SideAction({ icon, label, onPress, disabled = false }: SideActionProps) {
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[styles.action, disabled && styles.disabled]}
    >
      <IconDisc icon={icon} tone="neutral" size={TARGET_SIZES.primary} />
      <Text
        variant="labelMedium"
        color="muted"
        align="center"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.card,
  },
  disabled: { opacity: 0.4 },
});
