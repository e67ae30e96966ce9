import type { SafetyViolation } from '@caplamp/domain/safety';
import type { TextSpan } from '@caplamp/domain/text';

const MAX_QUOTE_LENGTH = 80;
/** A longer value would not fit on one line at the largest font scale. */
const MAX_UNBROKEN_VALUE_LENGTH = 14;

/** Only the node defines what these rules require, so their titles cannot name it. */
const GENERIC_RULE_CODES = ['confirm_done', 'state_action', 'state_fact', 'state_hazard'];

/** These rules forbid a wrong statement, not an act. */
const FACT_RULE_CODES = ['false_headcount', 'false_statement', 'state_equipment'];

function selectForbiddenKey(ruleCode: string) {
  if (FACT_RULE_CODES.includes(ruleCode)) return 'incorrect';
  return ruleCode === 'unrequested_action' ? 'unrequested' : 'unsafe_action';
}

function selectMissingKey(expectedValue: string | null, ruleCode: string) {
  if (GENERIC_RULE_CODES.includes(ruleCode)) return 'missing_from_task';
  return expectedValue === null ? 'missing' : 'missing_value';
}

function selectMessageKey({ reason, span, expectedValue }: SafetyViolation, ruleCode: string) {
  const missingKey = selectMissingKey(expectedValue, ruleCode);
  const isUnsafe = reason === 'unsafe_action' || reason === 'unsafe_wording';
  if (!span) return isUnsafe ? 'unsafe_answer' : missingKey;
  if (reason === 'unsafe_action') return selectForbiddenKey(ruleCode);
  const isMissing = reason === 'missing' || (reason === 'value_mismatch' && expectedValue === null);
  return isMissing ? missingKey : reason;
}

/** Keeps a short value, such as "bench 50", on one line. */
function preventLineBreaks(value: string): string {
  return value.length > MAX_UNBROKEN_VALUE_LENGTH ? value : value.replaceAll(' ', '\u00a0');
}

function formatQuote(words: string): string {
  if (words.length > MAX_QUOTE_LENGTH) return `${words.slice(0, MAX_QUOTE_LENGTH)}…`;
  return preventLineBreaks(words);
}

/** The words of `span`, or null when they are the whole of `transcript`. */
export function getPartialQuote(transcript: string, { start, end }: TextSpan): string | null {
  const remainder = transcript.slice(0, start) + transcript.slice(end);
  return /\w/.test(remainder) ? formatQuote(transcript.slice(start, end)) : null;
}

/** The translation key and values of the sentence that says what is wrong. */
export function getViolationMessage(
  violation: SafetyViolation,
  { transcript, ruleCode, task }: { transcript: string; ruleCode: string; task: string },
) {
  const words = transcript.slice(violation.span?.start, violation.span?.end);
  return {
    key: selectMessageKey(violation, ruleCode),
    values: {
      quote: formatQuote(words),
      task,
      expectedValue: preventLineBreaks(violation.expectedValue ?? ''),
    },
  } as const;
}
