import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Card, useAnimatedProgress } from '@/components';
import { DURATIONS_MS } from '@/lib/theme';

const HALF_TURN_DEGREES = 180;
const PERSPECTIVE = 1400;

interface CardFaceProps extends PropsWithChildren {
  rotationDegrees: SharedValue<number>;
  offsetDegrees: number;
  isVisible: boolean;
}

function CardFace({ rotationDegrees, offsetDegrees, isVisible, children }: CardFaceProps) {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: PERSPECTIVE },
      { rotateY: `${rotationDegrees.get() - offsetDegrees}deg` },
    ],
  }));

  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, styles.face, !isVisible && styles.hiddenFace, rotationStyle]}
    >
      <Card padded={false} style={styles.fill}>
        {isVisible && <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>}
      </Card>
    </Animated.View>
  );
}

interface FlipCardProps {
  isFlipped: boolean;
  front: ReactNode;
  back: ReactNode;
}

export function FlipCard({ isFlipped, front, back }: FlipCardProps) {
  const rotationDegrees = useAnimatedProgress(
    isFlipped ? HALF_TURN_DEGREES : 0,
    DURATIONS_MS.medium,
  );

  return (
    // If this view is flattened, iOS draws the far half of a turning face behind the page.
    <View collapsable={false} style={styles.fill}>
      <CardFace rotationDegrees={rotationDegrees} offsetDegrees={0} isVisible={!isFlipped}>
        {front}
      </CardFace>
      <CardFace
        rotationDegrees={rotationDegrees}
        offsetDegrees={HALF_TURN_DEGREES}
        isVisible={isFlipped}
      >
        {back}
      </CardFace>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  face: { backfaceVisibility: 'hidden' },
  hiddenFace: { pointerEvents: 'none' },
  content: { flexGrow: 1 },
});
