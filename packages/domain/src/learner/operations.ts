import type { Level, LocalDate, Timestamp } from '../common';
import type { Task } from '../plan/tasks';
import type { Scorecard, Session } from '../scoring';
import type { Grade } from '../srs';
import type { ReminderSetting, SkillScores, UserProfile } from './records';

type ProfileChanges = Partial<
  Pick<UserProfile, 'displayName' | 'settings' | 'uiLanguage' | 'timezone'>
>;

/** A learner's action. The phone generates `id`, and the server applies each `id` once. */
export type Operation = { id: string; occurredAt: Timestamp; localDate: LocalDate } & (
  | { type: 'update_profile'; changes: ProfileChanges }
  | { type: 'save_reminder'; reminder: ReminderSetting }
  | { type: 'skip_placement' }
  | { type: 'finish_placement'; attempt: { resultLevel: Level; skillScores: SkillScores } }
  | { type: 'save_plan'; date: LocalDate; tasks: Task[] }
  | { type: 'complete_task'; task: Task }
  | { type: 'add_cards'; vocabItemIds: string[] }
  | { type: 'review_card'; vocabItemId: string; grade: Grade; previousEventId: string | null }
  | { type: 'restore_card'; vocabItemId: string; previousEventId: string | null }
  | { type: 'complete_session'; session: Session; scorecard: Scorecard }
  | { type: 'abandon_session' }
  | { type: 'answer_drill'; nodeId: string; violatedRuleIds: string[] }
);

export type OperationOfType<Type extends Operation['type']> = Extract<Operation, { type: Type }>;
