import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS, RADII, useAppTheme } from '@/lib/theme';

import { Card } from '../content/Card';
import { Column, Row } from '../layout/Flex';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof RADII;
}

export function Skeleton({ height, width = '100%', radius = 'card' }: SkeletonProps) {
  const { tones } = useAppTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: DURATIONS_MS.long }), -1, true));
  }, [opacity]);

  const shapeStyle = {
    width,
    height,
    borderRadius: RADII[radius],
    backgroundColor: tones.neutral.tint,
  };
  return <Animated.View aria-hidden style={[shapeStyle, pulseStyle]} />;
}

/** The loading state of a list of `ListCard`s. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={48} height={48} radius="full" />
            <Column flex={1} gap="sm">
              <Skeleton width="70%" height={14} />
              <Skeleton width="45%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
