import type { SafetyRule } from '@caplamp/domain/safety';

import type { LanguageModel, SafetyCheckRequest } from '../gateways/language-model';

const SEVERITY_RANKS: Record<SafetyRule['severity'], number> = { life_critical: 0, procedure: 1 };

/** Runs the `ai_check` rules among `request.rules`. Returns their violated ids, most severe first. */
export async function findViolatedRuleIds(
  languageModel: LanguageModel,
  request: SafetyCheckRequest,
): Promise<string[]> {
  const rules = request.rules.filter(({ detector }) => detector === 'ai_check');
  if (rules.length === 0) return [];

  const reportedIds = await languageModel.checkSafety({ ...request, rules });
  return rules
    .filter(({ id }) => reportedIds.includes(id))
    .sort((first, second) => SEVERITY_RANKS[first.severity] - SEVERITY_RANKS[second.severity])
    .map(({ id }) => id);
}
