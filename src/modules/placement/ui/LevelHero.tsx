import { getLevelDifference, LEVELS, type Level } from '@caplamp/domain/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Column, Hero, Row, Text, useAnimatedProgress } from '@/components';
import { DURATIONS_MS, SPACING, useAppTheme } from '@/lib/theme';

const STEP_HEIGHT = 18;

function LevelBar({ band, level }: { band: Level; level: Level }) {
  const { colors } = useAppTheme();
  const height = (LEVELS.indexOf(band) + 1) * STEP_HEIGHT;
  const progress = useAnimatedProgress(
    getLevelDifference(band, level) <= 0 ? 1 : 0,
    DURATIONS_MS.long,
  );
  const fillStyle = useAnimatedStyle(() => ({ height: height * progress.get() }));

  return (
    <Column gap="xs" align="center">
      <View style={[styles.bar, { height, backgroundColor: colors.heroOverlay }]}>
        <Animated.View
          style={[
            { backgroundColor: band === level ? colors.highlight : colors.onSolid },
            fillStyle,
          ]}
        />
      </View>
      <Text variant="labelSmall" color="onSolid" allowFontScaling={false}>
        {band}
      </Text>
    </Column>
  );
}

export function LevelHero({ level }: { level: Level }) {
  const { t } = useTranslation(['placement', 'common']);
  return (
    <Hero style={styles.hero}>
      <Row gap="lg" align="flex-end">
        <Column flex={1}>
          <Text variant="labelMedium" color="onSolid">
            {t('result.level')}
          </Text>
          <Text
            role="heading"
            aria-label={t('common:level', { level })}
            variant="displayLarge"
            color="onSolid"
          >
            {level}
          </Text>
          <Text variant="titleSmall" color="onSolid">
            {t(`common:levelNames.${level}`)}
          </Text>
        </Column>
        <Row aria-hidden gap="xs" align="flex-end">
          {LEVELS.map((band) => (
            <LevelBar key={band} band={band} level={level} />
          ))}
        </Row>
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { padding: SPACING.xl },
  bar: { width: 22, justifyContent: 'flex-end', borderRadius: 6, overflow: 'hidden' },
});
