import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, useAppTheme, type Tone } from '@/lib/theme';

import { Row } from '../layout/Flex';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { tones } = useAppTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="labelSmall" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
});
