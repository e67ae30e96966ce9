import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/lib/i18n';
import { useCurrentTime } from '@/lib/time';

import { findNextReview } from '../logic/next-review';
import { useCards } from './use-cards';

export function useNothingDueMessage(): string {
  const { t } = useTranslation('review');
  const { formatDate, formatTime } = useDateFormat();
  const { localDate, timeZone } = useCurrentTime();
  const nextReview = findNextReview(useCards(), localDate, timeZone);
  if (!nextReview) return t('nothingDue.unscheduled');

  const { day, startsAt } = nextReview;
  return t(`nothingDue.${day}`, { time: formatTime(startsAt), date: formatDate(startsAt) });
}
