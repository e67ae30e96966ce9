import { checkSafetyRules } from '../check-safety-rules';

export function joinTexts(words) {
  return words.map((word) => word.text).join(' ');
}

export function createRequiredRule(pattern, overrides = {}) {
  return {
    id: 'required',
    code: 'required',
    detector: 'keyword_required',
    severity: 'life_critical',
    pattern,
    ...overrides,
  };
}

export function createForbiddenRule(pattern, overrides = {}) {
  return createRequiredRule(pattern, {
    id: 'forbidden',
    code: 'forbidden',
    detector: 'keyword_forbidden',
    ...overrides,
  });
}

/** The violations of `transcript`, each with the text of its span as `quote`. */
export function findViolations(transcript, rules, { values = {}, synonymGroups = [] } = {}) {
  return checkSafetyRules({ transcript, rules, synonymGroups, values }).map((violation) => ({
    ...violation,
    quote: violation.span && transcript.slice(violation.span.start, violation.span.end),
  }));
}

export function isAccepted(transcript, rule, definitions) {
  return findViolations(transcript, [rule], definitions).length === 0;
}
