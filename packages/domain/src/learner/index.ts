export { applyOperations } from './apply-operations';
export * from './merge-changes';
export type { Operation, OperationOfType } from './operations';
export {
  createEmptyRecords,
  type DailyActivity,
  type ItemResult,
  type LearnerRecords,
  type PassedRule,
  type ReminderSetting,
  type SkillResult,
  type SkillScores,
  type UserProfile,
} from './records';
export { reviseScorecard } from './session-results';
