import type { SafetyViolation } from '@caplamp/domain/safety';

const MAX_QUOTE_LENGTH = 80;

function selectMessageKey({ reason, span, expectedValue }: SafetyViolation) {
  if (!span) return reason === 'unsafe_action' ? 'unsafe_answer' : 'missing';
  return reason === 'value_mismatch' && expectedValue === null ? 'missing' : reason;
}

/** The translation key and values of the sentence that says what is wrong. */
export function getViolationMessage(violation: SafetyViolation, transcript: string) {
  const words = transcript.slice(violation.span?.start, violation.span?.end);
  const quote = words.length > MAX_QUOTE_LENGTH ? `${words.slice(0, MAX_QUOTE_LENGTH)}…` : words;
  return {
    key: selectMessageKey(violation),
    values: { quote, expectedValue: violation.expectedValue ?? '' },
  } as const;
}
