import { normalizeTranscript, type TextSpan } from '../../text';
import type { SafetyRule } from '../types';
import { assessWording } from './assess-wording';
import { isWordingRule } from './is-wording-rule';

/** A shorter answer has few features, so its score stays near 0 whatever it says. */
const MIN_WORD_COUNT = 7;

/**
 * The words of `transcript` whose score is too low for a violation and too high to be harmless.
 * Null when `rules` has no wording rule, because the weights were not trained on that node.
 */
export function findUndecidedSpan(
  transcript: string,
  rules: readonly SafetyRule[],
): TextSpan | null {
  if (!rules.some(isWordingRule)) return null;
  if (normalizeTranscript(transcript).length < MIN_WORD_COUNT) return null;
  const assessment = assessWording(transcript);
  return assessment.verdict === 'undecided' ? assessment.span : null;
}
