import { addDaysToLocalDate, type LocalDate } from '@caplamp/domain/common';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, MAX_CHROME_FONT_SCALE, Row, Text } from '@/components';
import { useDateFormat } from '@/lib/i18n';
import { useLearnerRecords } from '@/lib/learner';
import { RADII, useAppTheme } from '@/lib/theme';
import { DAYS_OF_WEEK } from '@/lib/time';

export function StreakWeek({ today }: { today: LocalDate }) {
  const { t } = useTranslation('today');
  const { colors } = useAppTheme();
  const { formatWeekday } = useDateFormat();
  const dailyActivity = useLearnerRecords((records) => records.dailyActivity);
  const todayIndex = DAYS_OF_WEEK.indexOf(new Date(today).getUTCDay());

  return (
    <Row justify="space-between">
      {DAYS_OF_WEEK.map((weekday, index) => {
        const isActive = addDaysToLocalDate(today, index - todayIndex) in dailyActivity;
        const day = formatWeekday(weekday, 'long');
        const discStyle = {
          backgroundColor: isActive ? colors.highlight : colors.heroOverlay,
          borderColor: isActive ? colors.onSolid : colors.highlight,
          borderWidth: index === todayIndex ? 2 : 0,
        };
        return (
          <Column
            key={weekday}
            accessible
            role="img"
            aria-label={t(isActive ? 'streak.activeDay' : 'streak.inactiveDay', { day })}
            align="center"
            gap="xs"
          >
            <Column align="center" justify="center" style={[styles.disc, discStyle]}>
              {isActive && <Check size={16} strokeWidth={3} color={colors.onHighlight} />}
            </Column>
            <Text
              variant="labelSmall"
              color="onSolid"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {formatWeekday(weekday, 'narrow')}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  disc: { width: 32, height: 32, borderRadius: RADII.full },
});
