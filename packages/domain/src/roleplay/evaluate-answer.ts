import { MAX_FREE_TEXT_LENGTH } from '../common';
import { isRepeatRequest, matchIntent, REQUEST_REPEAT_INTENT } from '../intent';
import type { SafetyRule, SafetyViolation } from '../safety';
import { findPhrase, normalizeTranscript } from '../text';
import { checkNodeRules } from './check-node-rules';
import { getAnswerNode, getBranch, getNodeRules, type RolePlayContent } from './content';
import { isRadioRuleCode } from './radio';
import { fillReport } from './report';
import { filterAttempts, type Attempt, type RolePlayState } from './state';

/** The language model's replies. Null stands for a request that failed or was not sent. */
export interface ModelVerdict {
  safetyCheck: { violatedRuleIds: readonly string[] } | null;
  intentMatch: { intent: string | null } | null;
}

const CONTRADICTION_REASONS: SafetyViolation['reason'][] = ['negated', 'value_mismatch'];

interface Submission {
  content: RolePlayContent;
  state: RolePlayState;
  transcript: string;
}

type Evaluation = Pick<Attempt, 'outcome' | 'intent' | 'violations' | 'uncheckedRuleIds'>;

function getContext({ content, state }: Submission) {
  const node = getAnswerNode(content.scenario, state.currentTurn.nodeId);
  const rules = getNodeRules(content, node);
  return {
    node,
    rules,
    modelRules: rules.filter(({ detector }) => detector === 'ai_check'),
    synonymGroups: content.synonymGroups,
    isFollowUp: state.followUpFieldId !== null,
  };
}

/** One text for an answer and its follow-up replies, within the API's length limit. */
export function joinTranscripts(answers: readonly { transcript: string }[]): string {
  const text = answers.map(({ transcript }) => transcript).join('\n');
  return [...text].slice(-MAX_FREE_TEXT_LENGTH).join('').trim();
}

function getWholeAnswer(submission: Submission): string {
  return joinTranscripts([
    ...filterAttempts(submission.state.currentTurn, 'accepted', 'suggested'),
    submission,
  ]);
}

export function checkKeywordRules(submission: Submission): SafetyViolation[] {
  const { node, isFollowUp } = getContext(submission);
  const checkText = (transcript: string) => checkNodeRules(submission.content, node, transcript);
  const violations = checkText(submission.transcript);
  if (!isFollowUp) return violations;

  // A reply continues the first answer: it need not repeat its facts, and its "yes" does not agree
  // to the node's prompt. It must not contradict them, and on the radio it is a call of its own.
  const wholeAnswerRuleIds = checkText(getWholeAnswer(submission)).map(({ ruleId }) => ruleId);
  return violations.filter(
    ({ ruleId, ruleCode, reason }) =>
      wholeAnswerRuleIds.includes(ruleId) ||
      CONTRADICTION_REASONS.includes(reason) ||
      isRadioRuleCode(ruleCode),
  );
}

/** The body of each request to the language model, or null when the phone can decide. */
export function planModelRequests(submission: Submission) {
  const { transcript } = submission;
  const { node, modelRules, isFollowUp } = getContext(submission);
  const isDecided = isRepeatRequest(transcript, node) || checkKeywordRules(submission).length > 0;
  const wholeAnswer = getWholeAnswer(submission);
  return {
    safetyCheckBody:
      isDecided || modelRules.length === 0 ? null : { nodeId: node.id, transcript: wholeAnswer },
    intentMatchBody: isDecided || isFollowUp ? null : { nodeId: node.id, transcript },
  };
}

/** Without the model, words that it has blocked stay blocked: airplane mode clears nothing. */
function listRepeatedRuleIds({ state, transcript }: Submission): string[] {
  const tokens = normalizeTranscript(transcript);
  return filterAttempts(state.currentTurn, 'blocked')
    .filter((attempt) => findPhrase(tokens, attempt.transcript))
    .flatMap((attempt) => attempt.violations.map(({ ruleId }) => ruleId));
}

function createModelViolations(rules: readonly SafetyRule[]): SafetyViolation[] {
  const lifeCriticalRules = rules.filter(({ severity }) => severity === 'life_critical');
  return [...new Set([...lifeCriticalRules, ...rules])].map(({ id, code, severity }) => ({
    ruleId: id,
    ruleCode: code,
    severity,
    reason: 'unsafe_action',
    span: null,
    expectedValue: null,
  }));
}

function resolveIntent(submission: Submission, { intentMatch }: ModelVerdict): string | null {
  const { content, transcript } = submission;
  const { node, rules, synonymGroups } = getContext(submission);
  // The server matches against the current catalogue, which can be newer than this session's.
  const knownIntents = [null, REQUEST_REPEAT_INTENT, ...node.branches.map(({ intent }) => intent)];
  const intent =
    intentMatch && knownIntents.includes(intentMatch.intent)
      ? intentMatch.intent
      : matchIntent({ transcript, node, rules, synonymGroups });
  if (intent !== null || node.branches.length > 1) return intent;

  // Part of a report is on topic: the other party then asks for the rest.
  const reportValues = fillReport(content, node, {}, transcript);
  return node.reportFieldIds.some((id) => id in reportValues) ? getBranch(node, null).intent : null;
}

/** Keyword rules decide first, so the model can add a violation and can never clear one. */
export function evaluateAnswer(submission: Submission, verdict: ModelVerdict): Evaluation {
  const { node, modelRules, isFollowUp } = getContext(submission);
  const uncheckedRuleIds = verdict.safetyCheck ? [] : modelRules.map(({ id }) => id);
  const defaults = { intent: null, violations: [], uncheckedRuleIds };
  if (isRepeatRequest(submission.transcript, node)) {
    return { ...defaults, outcome: 'repeat_requested' };
  }

  const violatedRuleIds = verdict.safetyCheck?.violatedRuleIds ?? listRepeatedRuleIds(submission);
  const violations = [
    ...checkKeywordRules(submission),
    ...createModelViolations(modelRules.filter(({ id }) => violatedRuleIds.includes(id))),
  ];
  if (violations.length > 0) return { ...defaults, outcome: 'blocked', violations };
  if (isFollowUp) return { ...defaults, outcome: 'accepted' };

  const intent = resolveIntent(submission, verdict);
  if (intent === REQUEST_REPEAT_INTENT) return { ...defaults, outcome: 'repeat_requested' };
  return { ...defaults, outcome: intent === null ? 'unmatched' : 'accepted', intent };
}
