import {
  getLevelDifference,
  isLevelLocked,
  LEVELS,
  WORK_SETTINGS,
  type Level,
  type WorkSetting,
} from '@caplamp/domain/common';

import type { Lesson, Scenario, VocabSet } from '@/lib/api';

export interface Filters {
  setting: WorkSetting | 'profile' | 'all';
  level: Level | 'profile' | 'all';
}

export interface FilterProfile {
  level: Level;
  settings: WorkSetting[];
}

export type CourseItem = Lesson | Scenario | VocabSet;

export function getDefaultFilters({ settings }: FilterProfile): Filters {
  const isSubset = settings.length > 0 && settings.length < WORK_SETTINGS.length;
  return { setting: isSubset ? 'profile' : 'all', level: 'profile' };
}

/**
 * In display order. `profile` gives the learner's level and the next, then the easier levels, then
 * the first locked level.
 */
export function listVisibleLevels(filter: Filters['level'], learnerLevel: Level): readonly Level[] {
  if (filter === 'all') return LEVELS;
  if (filter !== 'profile') return [filter];
  const easierLevels = LEVELS.filter((level) => getLevelDifference(level, learnerLevel) < 0);
  const lockedLevels = LEVELS.filter((level) => isLevelLocked(level, learnerLevel));
  const currentLevels = LEVELS.slice(easierLevels.length, LEVELS.length - lockedLevels.length);
  return [...currentLevels, ...easierLevels.reverse(), ...lockedLevels.slice(0, 1)];
}

function matchesSetting(item: CourseItem, filter: Filters['setting'], profile: FilterProfile) {
  if (filter === 'all') return true;
  const itemSettings = 'setting' in item ? [item.setting] : item.settings;
  if (filter !== 'profile') return itemSettings.includes(filter);
  // Every worker isolates equipment, wherever the scenario takes place.
  const isLockoutScenario = 'domain' in item && item.domain === 'loto';
  return isLockoutScenario || itemSettings.some((setting) => profile.settings.includes(setting));
}

/** The result is ordered as `listVisibleLevels`, then by id. */
export function filterItems<Item extends CourseItem>(
  items: readonly Item[],
  filters: Filters,
  profile: FilterProfile,
): Item[] {
  const matchingItems = items
    .filter((item) => matchesSetting(item, filters.setting, profile))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  return listVisibleLevels(filters.level, profile.level).flatMap((level) =>
    matchingItems.filter((item) => item.level === level),
  );
}
