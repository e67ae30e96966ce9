export { buildRolePlayResult } from './build-result';
export { compileNodeRules } from './check-node-rules';
export { countMainPathTurns, getAnswerNode, getBranch, getById } from './content';
export { planModelRequests, type ModelVerdict } from './evaluate-answer';
export { getExpectedAnswer } from './expected-answer';
export { getRadioChecks } from './radio';
export { reduceRolePlay, type RolePlayAction } from './reducer';
export { scoreNodeAnswer } from './score-answer';
export {
  findLastAnswer,
  findSuggestion,
  getPhase,
  getProgress,
  isComprehensionHelpDue,
} from './selectors';
export {
  createRolePlayState,
  filterAttempts,
  listViolatedRuleIds,
  MAX_RETRY_COUNT,
  type Attempt,
  type LearnerAnswer,
  type RolePlayState,
  type RolePlayTurn,
} from './state';
export { getFinalTranscript, listUncheckedRuleIds } from './summarize-turn';
export { findUndecidedWording } from './undecided-wording';
export { listReferenceTexts } from './verified-quotes';
