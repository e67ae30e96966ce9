import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS } from '@/lib/theme';
import { triggerHaptic } from '@/services';

const PEAK_SCALE = 1.35;

/** Pulses once, with a haptic, when the screen is first focused after the streak was extended. */
export function useStreakAnimation(isTodayActive: boolean) {
  const scale = useSharedValue(1);
  const wasTodayActive = useRef(isTodayActive);

  useFocusEffect(
    useCallback(() => {
      if (isTodayActive && !wasTodayActive.current) {
        scale.set(
          withSequence(withTiming(PEAK_SCALE, { duration: DURATIONS_MS.medium }), withSpring(1)),
        );
        triggerHaptic('success');
      }
      wasTodayActive.current = isTodayActive;
    }, [isTodayActive, scale]),
  );

  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
