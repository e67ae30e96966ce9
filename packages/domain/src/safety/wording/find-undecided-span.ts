import type { TextSpan } from '../../text';
import type { SafetyRule } from '../types';
import { assessWording } from './assess-wording';
import { isWordingRule } from './is-wording-rule';

/**
 * The words of `transcript` whose score is too low for a violation and too high to be harmless.
 * Null when `rules` has no wording rule, because the weights were not trained on that node.
 */
export function findUndecidedSpan(
  transcript: string,
  rules: readonly SafetyRule[],
): TextSpan | null {
  if (!rules.some(isWordingRule)) return null;
  const assessment = assessWording(transcript);
  return assessment.verdict === 'undecided' ? assessment.span : null;
}
