import { addDaysToLocalDate } from '@caplamp/domain/common';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardTitle, Column, IconButton, Row, Text } from '@/components';
import { useDateFormat } from '@/lib/i18n';
import { useLearnerRecords } from '@/lib/learner';
import { RADII, SPACING, useAppTheme } from '@/lib/theme';
import { useCurrentTime } from '@/lib/time';

const DAY_COUNT = 30;
const LAST_INDEX = DAY_COUNT - 1;
const CHART_HEIGHT = 76;
const MIN_BAR_HEIGHT = 4;
/** The task count of a full-height bar, unless a day has more. */
const MIN_SCALE_TASK_COUNT = 4;

export function ActivityChart() {
  const { t } = useTranslation('progress');
  const { colors, tones } = useAppTheme();
  const { formatDate } = useDateFormat();
  const { localDate } = useCurrentTime();
  const dailyActivity = useLearnerRecords((records) => records.dailyActivity);
  const [selectedIndex, setSelectedIndex] = useState(LAST_INDEX);
  const chartWidth = useRef(0);

  const getDate = (index: number) => addDaysToLocalDate(localDate, index - LAST_INDEX);
  const getTaskCount = (index: number) => dailyActivity[getDate(index)]?.taskCount ?? 0;
  const taskCounts = Array.from({ length: DAY_COUNT }, (_, index) => getTaskCount(index));
  const totalTaskCount = taskCounts.reduce((sum, taskCount) => sum + taskCount);
  const scaleTaskCount = Math.max(MIN_SCALE_TASK_COUNT, ...taskCounts);

  function selectBar(locationX: number) {
    const index = Math.floor((DAY_COUNT * locationX) / chartWidth.current);
    setSelectedIndex(Math.min(index, LAST_INDEX));
  }

  function getBarStyle(taskCount: number, index: number) {
    const color = taskCount > 0 ? tones.success.graphic : colors.outlineVariant;
    return {
      height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * taskCount) / scaleTaskCount),
      backgroundColor: index === selectedIndex ? tones.warning.graphic : color,
    };
  }

  return (
    <Card>
      <CardTitle title={t('chart.title')} detail={t('chart.tasks', { count: totalTaskCount })} />
      <Column gap="xs">
        {/* A bar is narrower than a glove, so the buttons below select a day too. */}
        <View
          aria-hidden
          testID="activity-chart"
          style={styles.bars}
          onLayout={({ nativeEvent }) => (chartWidth.current = nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) => selectBar(nativeEvent.locationX)}
        >
          {taskCounts.map((taskCount, index) => (
            <View key={index} style={[styles.bar, getBarStyle(taskCount, index)]} />
          ))}
        </View>
        <Row aria-hidden justify="space-between">
          {[0, LAST_INDEX].map((index) => (
            <Text key={index} variant="bodySmall" color="muted">
              {formatDate(getDate(index))}
            </Text>
          ))}
        </Row>
      </Column>
      <Row style={[styles.selection, { backgroundColor: colors.background }]}>
        <IconButton
          icon={ChevronLeft}
          label={t('chart.previousDay')}
          disabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <Column flex={1}>
          <Text aria-live="polite" variant="labelMedium" align="center">
            {`${formatDate(getDate(selectedIndex))} · ${t('chart.tasks', { count: getTaskCount(selectedIndex) })}`}
          </Text>
        </Column>
        <IconButton
          icon={ChevronRight}
          label={t('chart.nextDay')}
          disabled={selectedIndex === LAST_INDEX}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // With `box-only`, `locationX` is relative to the chart and not to a bar.
  bars: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-only',
  },
  bar: { flex: 1, marginHorizontal: SPACING.xs / 2, borderRadius: RADII.small },
  selection: { borderRadius: RADII.control },
});
