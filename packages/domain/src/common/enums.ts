export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1'] as const;
export type Level = (typeof LEVELS)[number];

export const WORK_SETTINGS = ['open_pit', 'underground', 'plant'] as const;
export type WorkSetting = (typeof WORK_SETTINGS)[number];

export const UI_LANGUAGES = ['en', 'es', 'pt'] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

export const LESSON_SKILLS = ['grammar', 'reading', 'listening', 'writing'] as const;
export type LessonSkill = (typeof LESSON_SKILLS)[number];

/** A role-play is scored under `speaking`, a lesson under its own skill. */
export const SKILLS = ['speaking', ...LESSON_SKILLS] as const;
export type Skill = (typeof SKILLS)[number];

export const PLACEMENT_SKILLS = ['vocabulary', 'grammar', 'listening', 'speaking'] as const;
export type PlacementSkill = (typeof PLACEMENT_SKILLS)[number];

export const SCENARIO_DOMAINS = [
  'radio',
  'incident_report',
  'shift_coordination',
  'handover',
  'loto',
  'other',
] as const;
export type ScenarioDomain = (typeof SCENARIO_DOMAINS)[number];
