import { DRILL_INTERVAL_DAYS, isDrillDue, type SafetyDrill } from '@caplamp/domain/drill';
import { useTranslation } from 'react-i18next';

import { Column, ProgressBar, Row, Text } from '@/components';
import { useDateFormat } from '@/lib/i18n';
import { useCurrentTime } from '@/lib/time';

export function DrillSchedule({ drill }: { drill: SafetyDrill }) {
  const { t } = useTranslation('drill', { keyPrefix: 'schedule' });
  const { formatDate } = useDateFormat();
  const { localDate } = useCurrentTime();
  const { passCount, dueDate } = drill;
  const requiredCount = DRILL_INTERVAL_DAYS.length;
  const progressLabel = t('passes', { passCount, requiredCount });

  function formatDueDate(): string {
    if (dueDate === null) return t('mastered');
    return isDrillDue(drill, localDate) ? t('due') : t('next', { date: formatDate(dueDate) });
  }

  return (
    <Column gap="xs">
      <ProgressBar progress={passCount / requiredCount} label={progressLabel} />
      <Row wrap justify="space-between">
        <Text variant="bodyMedium" color="muted">
          {progressLabel}
        </Text>
        <Text variant="bodyMedium" color="muted">
          {formatDueDate()}
        </Text>
      </Row>
    </Column>
  );
}
