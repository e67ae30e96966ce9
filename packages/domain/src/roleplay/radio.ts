import { normalizeTranscript } from '../text';
import { getNodeRules, type AnswerNode, type RolePlayContent } from './content';
import type { Attempt } from './state';

const RADIO_RULE_CODES = ['radio_call_sign', 'radio_message', 'radio_over'] as const;

export interface RadioCheck {
  ruleCode: (typeof RADIO_RULE_CODES)[number];
  isPassed: boolean;
}

export function isRadioRuleCode(ruleCode: string): boolean {
  return RADIO_RULE_CODES.some((radioRuleCode) => radioRuleCode === ruleCode);
}

/** The three parts of a radio call. Any violation of the call's content fails `radio_message`. */
export function getRadioChecks(
  content: RolePlayContent,
  node: AnswerNode,
  { outcome, violations }: Attempt,
): RadioCheck[] {
  const nodeRuleCodes = getNodeRules(content, node).map(({ code }) => code);
  if (outcome === 'repeat_requested' || !nodeRuleCodes.some(isRadioRuleCode)) return [];

  const failedCodes = violations.map(({ ruleCode }) =>
    isRadioRuleCode(ruleCode) ? ruleCode : 'radio_message',
  );
  if (outcome === 'unmatched') failedCodes.push('radio_message');
  return RADIO_RULE_CODES.filter(
    (ruleCode) => ruleCode === 'radio_message' || nodeRuleCodes.includes(ruleCode),
  ).map((ruleCode) => ({ ruleCode, isPassed: !failedCodes.includes(ruleCode) }));
}

/** The learner's closing "over and out", as written. */
export function findOverAndOut(transcript: string): string | null {
  const tokens = normalizeTranscript(transcript).slice(-3);
  if (tokens.map(({ text }) => text).join(' ') !== 'over and out') return null;
  return transcript.slice(tokens[0]?.start, tokens[2]?.end);
}
