import type { ReminderSetting } from '@caplamp/domain/learner';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/lib/i18n';
import { DAYS_OF_WEEK } from '@/lib/time';

import { findDayPreset } from '../logic/reminder-days';
import { useNotificationPermission } from './use-notification-permission';

/** One line such as "07:30 · Weekdays". */
export function useReminderSummary({ enabled, time, days }: ReminderSetting): string {
  const { t } = useTranslation('reminders');
  const { formatWeekday } = useDateFormat();
  const permission = useNotificationPermission();
  if (permission === 'denied') return t('blocked.title');
  if (!enabled) return t('off');

  const preset = findDayPreset(days);
  const dayNames = DAYS_OF_WEEK.filter((day) => days.includes(day)).map((day) =>
    formatWeekday(day, 'short'),
  );
  return `${time} · ${preset ? t(`days.${preset.name}`) : dayNames.join(', ')}`;
}
