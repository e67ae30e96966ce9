import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Eases from 0 to each new `progress`. Reanimated skips the animation under reduced motion. */
export function useAnimatedProgress(progress: number, durationMs: number): SharedValue<number> {
  const animatedProgress = useSharedValue(0);

  useEffect(() => {
    animatedProgress.set(
      withTiming(progress, { duration: durationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedProgress, progress, durationMs]);

  return animatedProgress;
}
