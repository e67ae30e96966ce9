import { LEVELS, type Level } from './enums';

/** Positive when `level` is above `referenceLevel`. */
export function getLevelDifference(level: Level, referenceLevel: Level): number {
  return LEVELS.indexOf(level) - LEVELS.indexOf(referenceLevel);
}

/** The result is clamped at A1 and C1. */
export function shiftLevel(level: Level, stepCount: number): Level {
  return LEVELS[LEVELS.indexOf(level) + stepCount] ?? (stepCount < 0 ? 'A1' : 'C1');
}

/** A learner without a level has the access of A1. */
export function isLevelLocked(itemLevel: Level, learnerLevel: Level | null): boolean {
  return getLevelDifference(itemLevel, learnerLevel ?? 'A1') > 1;
}
