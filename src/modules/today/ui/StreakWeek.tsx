import { addDaysToLocalDate, type LocalDate } from '@caplamp/domain/common';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, MAX_CHROME_FONT_SCALE, Row, Text } from '@/components';
import { useDateFormat } from '@/lib/i18n';
import { useLearnerRecords } from '@/lib/learner';
import { RADII, useAppTheme } from '@/lib/theme';

/** Mine rosters ignore the calendar week, which would also hide a running streak each Monday. */
const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

export function StreakWeek({ today }: { today: LocalDate }) {
  const { t } = useTranslation('today');
  const { colors } = useAppTheme();
  const { formatWeekday } = useDateFormat();
  const dailyActivity = useLearnerRecords((records) => records.dailyActivity);

  return (
    <Row justify="space-between">
      {DAY_OFFSETS.map((offset) => {
        const date = addDaysToLocalDate(today, offset);
        const weekday = new Date(date).getUTCDay();
        const isActive = date in dailyActivity;
        const day = formatWeekday(weekday, 'long');
        const discStyle = {
          backgroundColor: isActive ? colors.highlight : colors.heroOverlay,
          borderColor: isActive ? colors.onSolid : colors.highlight,
          borderWidth: date === today ? 2 : 0,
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
