import { reduceRolePlay } from '../reducer';
import { createRolePlayState } from '../state';
import { SAFETY_RULES, SYNONYM_GROUPS } from './index';

export const UNSAFE_ANSWER = 'It is not isolated yet';
export const OFF_TOPIC_ANSWER = 'I like football';
export const FOUR_UNSAFE_ANSWERS = Array(4).fill(UNSAFE_ANSWER);

export function createAnswer(transcript) {
  return { transcript, audioDurationMs: 0, edited: false };
}

/** Without `verdict`, the answer is submitted offline. */
export function createSubmission(transcript, verdict = {}) {
  return {
    type: 'submit_answer',
    answer: createAnswer(transcript),
    verdict: { safetyCheck: null, intentMatch: null, ...verdict },
  };
}

/** Each step is an action or an offline answer. The state passes through JSON, as in storage. */
export function playScenario(scenario, steps = []) {
  const content = { scenario, safetyRules: SAFETY_RULES, synonymGroups: SYNONYM_GROUPS };
  let state = createRolePlayState({
    sessionId: 'session-1',
    startedAt: '2027-03-01T10:00:00.000Z',
    startNodeId: scenario.startNodeId,
  });
  for (const step of steps) {
    const action = typeof step === 'string' ? createSubmission(step) : step;
    state = JSON.parse(JSON.stringify(reduceRolePlay(content, state, action)));
  }
  return { content, state };
}
