export { useResumableRolePlay } from './data/use-stored-role-play';
export type { PracticeResult } from './logic/practice-result';
export { getViolationMessage } from './logic/violation-message';
export { ScenarioBriefScreen } from './ui/brief/ScenarioBriefScreen';
export { HighlightedText } from './ui/conversation/HighlightedText';
export { RolePlayScreen } from './ui/RolePlayScreen';
export { SingleTurnPractice } from './ui/SingleTurnPractice';
