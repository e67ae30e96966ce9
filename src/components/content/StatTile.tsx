import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '@/lib/theme';

import { MAX_CHROME_FONT_SCALE } from '../text/font-scale';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Card } from './Card';

interface StatTileProps {
  icon: LucideIcon;
  tone: Tone;
  value: string | number;
  label: string;
}

export function StatTile({ icon, tone, value, label }: StatTileProps) {
  return (
    <Card accessible padded={false} style={styles.tile}>
      <Icon icon={icon} color={tone} size={22} />
      <Text variant="headlineMedium" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {value}
      </Text>
      <Text variant="bodyMedium" color="muted" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
