import type {
  Level,
  LocalDate,
  PlacementSkill,
  Skill,
  Timestamp,
  UiLanguage,
  WorkSetting,
} from '../common';
import type { SafetyDrill } from '../drill';
import type { DailyPlan, Task } from '../plan/tasks';
import type { Scorecard } from '../scoring';
import type { SrsCard } from '../srs';
import { EMPTY_STREAK, type Streak } from '../streak';

/** Null means not assessed. */
export type SkillScores = Record<PlacementSkill, number | null>;

export interface UserProfile {
  /** Null until Onboarding is finished. */
  displayName: string | null;
  settings: WorkSetting[];
  uiLanguage: UiLanguage;
  timezone: string;
  level: Level | null;
  /** When the last placement test was finished. Skipping the test leaves it null. */
  placedAt: Timestamp | null;
  placementScores: SkillScores | null;
}

export interface ReminderSetting {
  enabled: boolean;
  /** `HH:mm` in the phone's time zone. */
  time: string;
  /** 0 is Sunday. */
  days: number[];
  pushToken: string | null;
}

export interface DailyActivity {
  date: LocalDate;
  /** Counts repeats, which `completedTasks` lists once. */
  taskCount: number;
  completedTasks: Task[];
}

export interface ItemResult {
  refId: string;
  /** Null while the item's only score is provisional. */
  bestScore: number | null;
  lastCompletedAt: Timestamp;
  lastSafetyErrorCount: number;
}

export interface SkillResult {
  skill: Skill;
  scoreSum: number;
  sessionCount: number;
  recentScores: number[];
}

/** A safety rule passed on the first attempt, with the node whose model phrase shows it. */
export interface PassedRule {
  ruleId: string;
  nodeId: string;
}

/** Everything that screens show about a learner. Its size does not grow with history. */
export interface LearnerRecords {
  profile: UserProfile;
  reminder: ReminderSetting;
  streak: Streak;
  /** By `vocabItemId`. */
  cards: Record<string, SrsCard>;
  plans: Record<LocalDate, DailyPlan>;
  dailyActivity: Record<LocalDate, DailyActivity>;
  /** By `refId`. */
  itemResults: Record<string, ItemResult>;
  skillResults: Partial<Record<Skill, SkillResult>>;
  /** By `nodeId`. */
  drills: Record<string, SafetyDrill>;
  /** By `ruleId`. */
  passedRules: Record<string, PassedRule>;
  /** By `id`. */
  scorecards: Record<string, Scorecard>;
}

export function createEmptyRecords(): LearnerRecords {
  return {
    profile: {
      displayName: null,
      settings: [],
      uiLanguage: 'en',
      timezone: 'UTC',
      level: null,
      placedAt: null,
      placementScores: null,
    },
    reminder: { enabled: false, time: '19:00', days: [0, 1, 2, 3, 4, 5, 6], pushToken: null },
    streak: EMPTY_STREAK,
    cards: {},
    plans: {},
    dailyActivity: {},
    itemResults: {},
    skillResults: {},
    drills: {},
    passedRules: {},
    scorecards: {},
  };
}

/** Copies the collections and shares their records, so a changed record has a new identity. */
export function copyRecords(records: LearnerRecords): LearnerRecords {
  return {
    ...records,
    cards: { ...records.cards },
    plans: { ...records.plans },
    dailyActivity: { ...records.dailyActivity },
    itemResults: { ...records.itemResults },
    skillResults: { ...records.skillResults },
    drills: { ...records.drills },
    passedRules: { ...records.passedRules },
    scorecards: { ...records.scorecards },
  };
}
