import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { RADII, SPACING, useAppTheme } from '@/lib/theme';

// The gradient ends outside the card, so that white text keeps a contrast of 4.5 in the last corner.
const CARD_GRADIENT_END = { x: 1.4, y: 1.4 };

export function Hero({ style, ...viewProps }: ViewProps) {
  const { colors } = useAppTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={CARD_GRADIENT_END}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

/** The gradient as the `background` of a whole `Screen`. */
export function HeroBackground() {
  const { colors } = useAppTheme();
  return <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.background} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card, overflow: 'hidden' },
  background: { flex: 1 },
});
