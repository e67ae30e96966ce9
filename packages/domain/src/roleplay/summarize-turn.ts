import type { AnswerKeyResult, LanguageRule, SafetyError, Turn } from '../scoring';
import { getAnswerNode, type AnswerNode, type RolePlayContent } from './content';
import { joinTranscripts } from './evaluate-answer';
import { scoreNodeAnswer } from './score-answer';
import {
  filterAttempts,
  findRecordedError,
  listViolatedRuleIds,
  MAX_RETRY_COUNT,
  type Attempt,
  type RolePlayTurn,
} from './state';

/** An answer key cannot list every paraphrase, so an answer that was understood has a floor. */
const MIN_UNDERSTOOD_SCORE = 60;

export interface TurnSummary {
  node: AnswerNode;
  turn: RolePlayTurn;
  record: Turn;
  keyResult: AnswerKeyResult;
  safetyError: SafetyError | null;
}

/** The learner's own final words. The suggested text and the practice are never scored. */
function selectFinalAttempts(turn: RolePlayTurn): Attempt[] {
  const recordedError = findRecordedError(turn);
  const isSuggested = filterAttempts(turn, 'suggested').length > 0;
  return [
    ...(isSuggested ? filterAttempts(turn, 'unmatched').slice(-1) : []),
    ...filterAttempts(turn, 'accepted'),
    ...(recordedError ? [recordedError] : []),
  ];
}

export function getFinalTranscript(turn: RolePlayTurn): string {
  return joinTranscripts(selectFinalAttempts(turn));
}

/** The `ai_check` rules that did not run on the final answer. */
export function listUncheckedRuleIds(turn: RolePlayTurn): string[] {
  return selectFinalAttempts(turn).at(-1)?.uncheckedRuleIds ?? [];
}

function findSafetyError(node: AnswerNode, turn: RolePlayTurn): SafetyError | null {
  const attempt = findRecordedError(turn);
  const violation = attempt?.violations[0];
  if (!attempt || !violation) return null;
  return {
    ruleId: violation.ruleId,
    nodeId: node.id,
    said: attempt.transcript,
    span: violation.span,
    corrected: node.modelPhrase,
    penalized: true,
  };
}

export function summarizeTurn(
  content: RolePlayContent,
  turn: RolePlayTurn,
  languageRules: readonly LanguageRule[],
): TurnSummary {
  const node = getAnswerNode(content.scenario, turn.nodeId);
  const attempts = selectFinalAttempts(turn);
  const transcript = joinTranscripts(attempts);
  const keyResult = scoreNodeAnswer({
    content,
    node,
    intent: turn.intent,
    transcript,
    languageRules,
  });
  const minScore = attempts.some(({ intent }) => intent !== null) ? MIN_UNDERSTOOD_SCORE : 0;
  const safetyError = findSafetyError(node, turn);
  const skippedRuleIds = listUncheckedRuleIds(turn);
  const record: Turn = {
    nodeId: node.id,
    exerciseId: null,
    transcript,
    audioDurationMs: Math.round(
      attempts.reduce((sum, attempt) => sum + attempt.audioDurationMs, 0),
    ),
    edited: attempts.some(({ edited }) => edited),
    matchedIntent: safetyError ? null : turn.intent,
    checkedRuleIds: node.safetyRuleIds.filter((id) => !skippedRuleIds.includes(id)),
    safetyViolations: listViolatedRuleIds(turn),
    // A turn records one error, so one that has it needs no late check.
    uncheckedRuleIds: safetyError ? [] : skippedRuleIds,
    retryCount: Math.min(filterAttempts(turn, 'blocked').length, MAX_RETRY_COUNT),
    score: turn.feedback?.score ?? Math.max(minScore, keyResult.score),
  };
  return { node, turn, record, keyResult, safetyError };
}
