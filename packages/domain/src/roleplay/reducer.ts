import type { ModelFeedback } from '../scoring';
import { getAnswerNode, getBranch, type RolePlayContent } from './content';
import { checkKeywordRules, evaluateAnswer, type ModelVerdict } from './evaluate-answer';
import { fillReport, findFollowUpFieldId } from './report';
import { findSuggestion, getPhase } from './selectors';
import { createTurn, type Attempt, type LearnerAnswer, type RolePlayState } from './state';

export type RolePlayAction =
  | { type: 'submit_answer'; answer: LearnerAnswer; verdict: ModelVerdict }
  | { type: 'accept_suggestion' }
  | { type: 'practice_model_phrase'; answer: LearnerAnswer }
  | { type: 'continue_after_error' }
  | { type: 'receive_feedback'; turnIndex: number; feedback: ModelFeedback };

function addAttempt(
  state: RolePlayState,
  fields: Pick<Attempt, 'transcript' | 'outcome'> & Partial<Attempt>,
): RolePlayState {
  const { currentTurn, followUpFieldId } = state;
  const attempt: Attempt = {
    audioDurationMs: 0,
    edited: false,
    intent: null,
    violations: [],
    uncheckedRuleIds: [],
    followUpFieldId,
    ...fields,
  };
  return {
    ...state,
    currentTurn: { ...currentTurn, attempts: [...currentTurn.attempts, attempt] },
  };
}

/** Takes the default branch when `intent` is null. */
function completeTurn(
  { scenario }: RolePlayContent,
  state: RolePlayState,
  intent: string | null,
): RolePlayState {
  const branch = getBranch(getAnswerNode(scenario, state.currentTurn.nodeId), intent);
  return {
    ...state,
    completedTurns: [...state.completedTurns, { ...state.currentTurn, intent: branch.intent }],
    currentTurn: createTurn(branch.nextNodeId),
    followUpFieldId: null,
  };
}

/** Fills the report from a safe answer, then asks for a missing field or completes the turn. */
function advanceTurn(
  content: RolePlayContent,
  state: RolePlayState,
  transcript: string,
): RolePlayState {
  const node = getAnswerNode(content.scenario, state.currentTurn.nodeId);
  const reportValues = fillReport(content, node, state.reportValues, transcript);
  // A follow-up reply adds to the first answer and does not replace its values.
  const keptValues = state.followUpFieldId === null ? {} : state.reportValues;
  const filledState = { ...state, reportValues: { ...reportValues, ...keptValues } };
  const followUpFieldId = findFollowUpFieldId(node, filledState);
  if (followUpFieldId !== null) return { ...filledState, followUpFieldId };

  const matchedAttempt = state.currentTurn.attempts.find(({ intent }) => intent !== null);
  return completeTurn(content, filledState, matchedAttempt?.intent ?? null);
}

/** An action that the current phase does not allow returns `state` itself. */
export function reduceRolePlay(
  content: RolePlayContent,
  state: RolePlayState,
  action: RolePlayAction,
): RolePlayState {
  const phase = getPhase(content, state);
  switch (action.type) {
    case 'submit_answer': {
      const transcript = action.answer.transcript.trim();
      if (phase === 'error_recorded' || phase === 'finished' || transcript === '') return state;
      const evaluation = evaluateAnswer({ content, state, transcript }, action.verdict);
      const nextState = addAttempt(state, { ...action.answer, transcript, ...evaluation });
      return evaluation.outcome === 'accepted'
        ? advanceTurn(content, nextState, transcript)
        : nextState;
    }
    case 'accept_suggestion': {
      const suggestion = findSuggestion(content, state);
      if (!suggestion) return state;
      const { intent, text: transcript } = suggestion;
      const nextState = addAttempt(state, { transcript, outcome: 'suggested', intent });
      return advanceTurn(content, nextState, transcript);
    }
    case 'practice_model_phrase': {
      if (phase !== 'error_recorded') return state;
      const transcript = action.answer.transcript.trim();
      const wholeTurn = { ...state, followUpFieldId: null };
      const violations = checkKeywordRules({ content, state: wholeTurn, transcript });
      const attempt = { ...action.answer, transcript, violations };
      return completeTurn(content, addAttempt(state, { ...attempt, outcome: 'practiced' }), null);
    }
    case 'continue_after_error':
      return phase === 'error_recorded' ? completeTurn(content, state, null) : state;
    case 'receive_feedback':
      return {
        ...state,
        completedTurns: state.completedTurns.map((turn, index) =>
          index === action.turnIndex ? { ...turn, feedback: action.feedback } : turn,
        ),
      };
  }
}
