import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DURATIONS_MS, RADII, useAppTheme, type Tone } from '@/lib/theme';

import { useAnimatedProgress } from './use-animated-progress';

interface ProgressBarProps {
  /** From 0 to 1. NaN, the result of 0 / 0, shows as 0. */
  progress: number;
  /** Where the first animation starts. */
  initialProgress?: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

function toPercentage(progress: number): number {
  return Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
}

export function ProgressBar({
  progress,
  initialProgress = 0,
  label,
  tone = 'success',
  style,
}: ProgressBarProps) {
  const { tones } = useAppTheme();
  const percentage = toPercentage(progress);
  const animatedPercentage = useAnimatedProgress(
    percentage,
    DURATIONS_MS.medium,
    toPercentage(initialProgress),
  );
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercentage.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: tones.neutral.tint }, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: tones[tone].graphic }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.full },
});
