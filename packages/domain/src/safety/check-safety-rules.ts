import { checkPhraseRules } from './check-phrase-rules';
import { createMatchContext } from './matching/match-context';
import { createResolver } from './pattern/definitions';
import { listPhrases, parsePattern } from './pattern/parse-pattern';
import type { PatternValues, SafetyRule, SafetyViolation, SynonymGroup } from './types';
import { createViolation, rankViolations } from './violations';
import { assessWording } from './wording/assess-wording';
import { isWordingRule } from './wording/is-wording-rule';

export interface SafetyCheckInput {
  transcript: string;
  /** In the node's order, which ranks violations of equal severity. */
  rules: readonly SafetyRule[];
  synonymGroups: readonly SynonymGroup[];
  values: PatternValues;
}

/** Such a violation says more about an unsafe answer than its wording score does. */
function isSpecific({ severity, span }: SafetyViolation): boolean {
  return severity === 'life_critical' || span !== null;
}

/** The keyword rules that `transcript` violates, most severe first. `ai_check` rules are ignored. */
export function checkSafetyRules({
  transcript,
  rules,
  synonymGroups,
  values,
}: SafetyCheckInput): SafetyViolation[] {
  const keywordRules = rules.filter((rule) => rule.detector !== 'ai_check');
  const wordingRule = keywordRules.find(isWordingRule);
  const phraseRules = keywordRules.filter((rule) => rule !== wordingRule);
  const phrases = phraseRules.flatMap((rule) => listPhrases(parsePattern(rule.pattern)));
  const context = createMatchContext(transcript, phrases, createResolver(synonymGroups, values));
  const wording = wordingRule && assessWording(transcript);

  const violations = checkPhraseRules({
    rules: phraseRules,
    context,
    hasHarmlessWording: wording?.verdict === 'harmless',
  });
  if (wordingRule && wording?.verdict === 'unsafe' && !violations.some(isSpecific)) {
    const { span } = wording;
    violations.push(
      createViolation(wordingRule, { reason: 'unsafe_wording', span, expectedValue: null }),
    );
  }
  return rankViolations(violations);
}
