import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components';
import { RADII, TARGET_SIZES, useAppTheme } from '@/lib/theme';

/** A gloved thumb drifts while it holds. */
const PRESS_RETENTION_OFFSET = 240;
const HALO_TRANSITION_MS = 100;

interface MicrophoneButtonProps extends PressableProps {
  icon: LucideIcon;
  /** The input level from 0 to 1, or null while the microphone is off. */
  level: number | null;
  loading: boolean;
}

function Halo({ scale, opacity }: { scale: number; opacity: number }) {
  const { tones } = useAppTheme();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, { duration: HALO_TRANSITION_MS }) }],
  }));
  const colorStyle = { backgroundColor: tones.success.graphic, opacity };
  return <Animated.View style={[styles.disc, styles.halo, colorStyle, scaleStyle]} />;
}

export function MicrophoneButton({
  icon,
  level,
  loading,
  ...pressableProps
}: MicrophoneButtonProps) {
  const { colors, tones } = useAppTheme();
  const haloLevel = useReducedMotion() ? 1 : (level ?? 0);

  return (
    <View>
      {level !== null && (
        <>
          <Halo scale={1.2 + 0.18 * haloLevel} opacity={0.14} />
          <Halo scale={1.1 + 0.09 * haloLevel} opacity={0.3} />
        </>
      )}
      <Pressable
        role="button"
        aria-busy={loading}
        disabled={loading}
        cancelable={false}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        style={({ pressed }) => [
          styles.disc,
          { backgroundColor: tones.success.solid },
          pressed && level === null && styles.pressed,
        ]}
        {...pressableProps}
      >
        {/* The icon changes during a hold, so it must not be the target of the touch. */}
        <View style={styles.content}>
          {loading ? (
            <ActivityIndicator aria-hidden size="large" color={colors.onSolid} />
          ) : (
            <Icon icon={icon} color="onSolid" size={38} />
          )}
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TARGET_SIZES.microphone,
    height: TARGET_SIZES.microphone,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  halo: { position: 'absolute' },
  pressed: { opacity: 0.8 },
  content: { pointerEvents: 'none' },
});
