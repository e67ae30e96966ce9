import { findMostLikelyIntent } from '../intent';
import {
  countMainPathTurns,
  getAnswerNode,
  getBranch,
  getById,
  type RolePlayContent,
} from './content';
import { filterAttempts, findRecordedError, type Attempt, type RolePlayState } from './state';

const MISS_COUNT_BEFORE_SUGGESTION = 2;
const REPEAT_REQUEST_COUNT_BEFORE_HELP = 2;

/**
 * - `answering`: waits for a first answer, or for the reply to a follow-up question.
 * - `unmatched`: the last answer fitted no branch.
 * - `blocked`: the last answer was unsafe and a retry remains.
 * - `error_recorded`: the last retry failed. The model phrase is shown.
 * - `finished`: at an ending.
 */
export type RolePlayPhase = 'answering' | 'unmatched' | 'blocked' | 'error_recorded' | 'finished';

/** A request for a repeat is skipped: it neither clears a block nor counts as a miss. */
export function findLastAnswer(state: RolePlayState): Attempt | null {
  return filterAttempts(state.currentTurn, 'accepted', 'blocked', 'unmatched').at(-1) ?? null;
}

export function getPhase({ scenario }: RolePlayContent, state: RolePlayState): RolePlayPhase {
  if (getById(scenario.nodes, state.currentTurn.nodeId).terminal) return 'finished';
  if (findRecordedError(state.currentTurn)) return 'error_recorded';
  const outcome = findLastAnswer(state)?.outcome;
  return outcome === 'blocked' || outcome === 'unmatched' ? outcome : 'answering';
}

/** `turnCount` assumes the default branches from here on, so a detour can raise it. */
export function getProgress({ scenario }: RolePlayContent, state: RolePlayState) {
  const completedCount = state.completedTurns.length;
  const turnCount = completedCount + countMainPathTurns(scenario, state.currentTurn.nodeId);
  return { turnNumber: Math.min(completedCount + 1, turnCount), turnCount };
}

/** True directly after the turn's second request for a repeat, and after each later one. */
export function isComprehensionHelpDue({ currentTurn }: RolePlayState): boolean {
  return (
    currentTurn.attempts.at(-1)?.outcome === 'repeat_requested' &&
    filterAttempts(currentTurn, 'repeat_requested').length >= REPEAT_REQUEST_COUNT_BEFORE_HELP
  );
}

/** The most likely branch, offered after two misses and only while the last answer is safe. */
export function findSuggestion(content: RolePlayContent, state: RolePlayState) {
  const misses = filterAttempts(state.currentTurn, 'unmatched');
  if (getPhase(content, state) !== 'unmatched' || misses.length < MISS_COUNT_BEFORE_SUGGESTION) {
    return null;
  }
  const node = getAnswerNode(content.scenario, state.currentTurn.nodeId);
  const transcript = misses.map((miss) => miss.transcript).join('\n');
  const { intent, examples } = getBranch(node, findMostLikelyIntent(transcript, node));
  return { intent, text: examples[0] ?? node.modelPhrase };
}
