import { addDaysToTimestamp, type LocalDate, type Timestamp } from '../common';

/** In ascending order of recall quality. */
export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

export const CARD_STATES = ['new', 'learning', 'review', 'suspended'] as const;
export type CardState = (typeof CARD_STATES)[number];

export const SUSPENSION_LAPSE_COUNT = 8;

const QUALITY_BY_GRADE: Record<Grade, number> = { again: 1, hard: 3, good: 4, easy: 5 };
const INITIAL_EASE = 2.5;
const MIN_EASE = 1.3;
/** Keeps `dueAt` a valid date after any number of reviews. */
const MAX_INTERVAL_DAYS = 36_500;

export interface SrsCard {
  vocabItemId: string;
  ease: number;
  intervalDays: number;
  repetitions: number;
  dueAt: Timestamp;
  lapses: number;
  state: CardState;
  /** The date of the first grade, which counts toward that day's limit of new cards. */
  introducedOn: LocalDate | null;
  lastEventId: string | null;
  lastEventAt: Timestamp | null;
}

export function createCard(vocabItemId: string, now: Timestamp): SrsCard {
  return {
    vocabItemId,
    ease: INITIAL_EASE,
    intervalDays: 0,
    repetitions: 0,
    dueAt: now,
    lapses: 0,
    state: 'new',
    introducedOn: null,
    lastEventId: null,
    lastEventAt: null,
  };
}

function calculateIntervalDays(card: SrsCard, grade: Grade): number {
  if (grade === 'again' || card.repetitions === 0) return 1;
  if (card.repetitions === 1) return 6;
  // Integer hundredths keep a product such as 130.5 from rounding down in floating point.
  const easeHundredths = Math.round(card.ease * 100);
  return Math.min(MAX_INTERVAL_DAYS, Math.round((card.intervalDays * easeHundredths) / 100));
}

function calculateEase(ease: number, grade: Grade): number {
  const qualityDeficit = 5 - QUALITY_BY_GRADE[grade];
  const nextEase = ease + 0.1 - qualityDeficit * (0.08 + qualityDeficit * 0.02);
  return Math.max(MIN_EASE, Math.round(nextEase * 100) / 100);
}

function getCardState(repetitions: number, lapses: number): CardState {
  if (lapses >= SUSPENSION_LAPSE_COUNT) return 'suspended';
  return repetitions < 2 ? 'learning' : 'review';
}

/** SM-2. The interval uses the ease from before this grade. */
export function gradeCard(card: SrsCard, grade: Grade, now: Timestamp): SrsCard {
  const intervalDays = calculateIntervalDays(card, grade);
  const repetitions = grade === 'again' ? 0 : card.repetitions + 1;
  const lapses = grade === 'again' ? card.lapses + 1 : card.lapses;
  return {
    ...card,
    ease: calculateEase(card.ease, grade),
    intervalDays,
    repetitions,
    lapses,
    dueAt: addDaysToTimestamp(now, intervalDays),
    state: getCardState(repetitions, lapses),
  };
}

export function restoreCard(card: SrsCard, now: Timestamp): SrsCard {
  return card.state === 'suspended' ? { ...card, state: 'learning', lapses: 0, dueAt: now } : card;
}
