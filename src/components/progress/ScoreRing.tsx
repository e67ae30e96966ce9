import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { DURATIONS_MS, getScoreTone, useAppTheme, type Tone } from '@/lib/theme';

import { Text } from '../text/Text';
import { useAnimatedProgress } from './use-animated-progress';

const DIAMETER = 100;
const STROKE_WIDTH = 10;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ScoreRingProps {
  /** From 0 to 100. */
  score: number;
  tone?: Tone;
}

export function ScoreRing({ score, tone = getScoreTone(score) }: ScoreRingProps) {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const progress = useAnimatedProgress(score / 100, DURATIONS_MS.long);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  return (
    <View accessible role="img" aria-label={t('score', { score })} style={styles.container}>
      <View style={styles.ring}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE_PROPS} stroke={tones.neutral.tint} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={tones[tone].graphic}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text variant="headlineLarge" allowFontScaling={false}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
