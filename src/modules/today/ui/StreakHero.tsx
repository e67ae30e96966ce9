import { getStreakDayCount } from '@caplamp/domain/streak';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Column, Hero, Row, Text } from '@/components';
import { useLearnerRecords } from '@/lib/learner';
import { RADII, useAppTheme } from '@/lib/theme';
import { useCurrentTime } from '@/lib/time';

import { StreakWeek } from './StreakWeek';
import { useStreakAnimation } from './use-streak-animation';

export function StreakHero() {
  const { t } = useTranslation(['today', 'common']);
  const { colors } = useAppTheme();
  const { localDate } = useCurrentTime();
  const { level, displayName } = useLearnerRecords((records) => records.profile);
  const dayCount = useLearnerRecords((records) => getStreakDayCount(records.streak, localDate));
  const isTodayActive = useLearnerRecords((records) => localDate in records.dailyActivity);
  const animatedStyle = useStreakAnimation(isTodayActive);

  const greeting = t('greeting', { displayName: displayName ?? '' });
  const backgroundColor = isTodayActive ? colors.highlight : colors.heroOverlay;

  return (
    <Hero>
      <Row gap="md">
        <Column flex={1}>
          <Text variant="bodyMedium" color="onSolid">
            {level ? `${greeting} · ${t('common:level', { level })}` : greeting}
          </Text>
          <Text role="heading" variant="headlineSmall" color="onSolid">
            {t('streak.days', { count: dayCount })}
          </Text>
          <Text variant="bodyMedium" color="onSolid">
            {t(isTodayActive ? 'streak.todayCounts' : 'streak.todayPending')}
          </Text>
        </Column>
        <Animated.View aria-hidden style={[styles.flameDisc, { backgroundColor }, animatedStyle]}>
          <Flame size={28} color={isTodayActive ? colors.onHighlight : colors.highlight} />
        </Animated.View>
      </Row>
      <StreakWeek today={localDate} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  flameDisc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
