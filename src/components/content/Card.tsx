import type { PropsWithChildren } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { RADII, SPACING, useAppTheme, type Tone } from '@/lib/theme';

import { Touchable } from '../controls/Touchable';

interface CardProps extends AccessibilityProps, PropsWithChildren {
  /** Replaces the shadow with the tone's background and outline. */
  tone?: Tone;
  padded?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone, padded = true, onPress, style, ...viewProps }: CardProps) {
  const { colors, tones, cardShadow } = useAppTheme();
  const surfaceStyle = tone
    ? { backgroundColor: tones[tone].surface, borderColor: tones[tone].border, borderWidth: 1 }
    : { backgroundColor: colors.surface, boxShadow: cardShadow };
  const cardStyle = [styles.card, padded && styles.padded, surfaceStyle, style];

  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  padded: { gap: SPACING.md, padding: SPACING.lg },
});
