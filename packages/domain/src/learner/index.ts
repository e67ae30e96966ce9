export { applyOperations } from './apply-operations';
export * from './merge-changes';
export {
  createEmptyRecords,
  type ItemResult,
  type LearnerRecords,
  type ReminderSetting,
  type SkillScores,
  type UserProfile,
} from './records';
export { reviseScorecard } from './session-results';
