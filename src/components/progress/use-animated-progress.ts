import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Eases to each new `progress`. Reanimated skips the animation under reduced motion. */
export function useAnimatedProgress(
  progress: number,
  durationMs: number,
  initialProgress = 0,
): SharedValue<number> {
  const animatedProgress = useSharedValue(initialProgress);

  useEffect(() => {
    animatedProgress.set(
      withTiming(progress, { duration: durationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedProgress, progress, durationMs]);

  return animatedProgress;
}
