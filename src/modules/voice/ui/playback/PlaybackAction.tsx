import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components';
import { RADII, SPACING, TARGET_SIZES, useAppTheme } from '@/lib/theme';

interface PlaybackActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isActive?: boolean;
  disabled?: boolean;
}

/** A small labelled action whose touch target is taller than its visible pill. */
export function PlaybackAction({ icon, label, onPress, isActive, disabled }: PlaybackActionProps) {
  const { tones } = useAppTheme();
  const color = disabled ? 'muted' : 'info';
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.target}>
      <Row style={[styles.pill, isActive && { backgroundColor: tones.info.tint }]}>
        <Icon icon={icon} color={color} size={18} />
        <Text variant="labelMedium" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TARGET_SIZES.minimum,
    maxWidth: '100%',
    minHeight: TARGET_SIZES.minimum,
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  pill: { gap: 6, paddingHorizontal: SPACING.sm, paddingVertical: 6, borderRadius: RADII.full },
});
