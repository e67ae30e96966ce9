import {
  listUncheckedRuleIds,
  listViolatedRuleIds,
  type RolePlayTurn,
} from '@caplamp/domain/roleplay';

export interface PracticeResult {
  /** `unchecked`: no attempt was blocked, but an `ai_check` of a practised rule did not run. */
  outcome: 'passed' | 'failed' | 'unchecked';
  violatedRuleIds: string[];
}

export function getPracticeResult(turn: RolePlayTurn, practicedRuleIds: string[]): PracticeResult {
  const violatedRuleIds = listViolatedRuleIds(turn);
  if (violatedRuleIds.length > 0) return { outcome: 'failed', violatedRuleIds };

  const isUnchecked = listUncheckedRuleIds(turn).some((id) => practicedRuleIds.includes(id));
  return { outcome: isUnchecked ? 'unchecked' : 'passed', violatedRuleIds };
}
