import { addDaysToLocalDate, type LocalDate } from '../common';

export interface Streak {
  /** The count of consecutive active dates that ends at `lastActiveDate`. */
  current: number;
  best: number;
  lastActiveDate: LocalDate | null;
}

export const EMPTY_STREAK: Streak = { current: 0, best: 0, lastActiveDate: null };

/** An `activeDate` before `lastActiveDate` changes nothing: it needs `calculateStreak`. */
export function extendStreak(streak: Streak, activeDate: LocalDate): Streak {
  if (streak.lastActiveDate !== null && activeDate <= streak.lastActiveDate) return streak;
  const isConsecutive = streak.lastActiveDate === addDaysToLocalDate(activeDate, -1);
  const current = isConsecutive ? streak.current + 1 : 1;
  return { current, best: Math.max(streak.best, current), lastActiveDate: activeDate };
}

export function calculateStreak(activeDates: readonly LocalDate[]): Streak {
  return [...activeDates].sort().reduce(extendStreak, EMPTY_STREAK);
}

/** The streak as shown on `today`: 0 once a whole day has passed without a task. */
export function getStreakDayCount(streak: Streak, today: LocalDate): number {
  const yesterday = addDaysToLocalDate(today, -1);
  return streak.lastActiveDate !== null && streak.lastActiveDate >= yesterday ? streak.current : 0;
}
