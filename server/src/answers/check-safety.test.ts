import { expect, it, vi } from 'vitest';

import { findViolatedRuleIds } from './check-safety';

const KEYWORD_RULE = { id: 'radio-over', detector: 'keyword_required', severity: 'procedure' };
const PROCEDURE_RULE = { id: 'vague-location', detector: 'ai_check', severity: 'procedure' };
const CRITICAL_RULE = { id: 'unsafe-shortcut', detector: 'ai_check', severity: 'life_critical' };

function checkRules(rules, checkSafety) {
  const request = { userId: 'user-7', transcript: 'I skip it.', node: null, rules };
  return findViolatedRuleIds({ checkSafety }, request);
}

it('lists life-critical rules first, and each rule once', async () => {
  const reportedIds = [PROCEDURE_RULE.id, CRITICAL_RULE.id, PROCEDURE_RULE.id];
  const ruleIds = await checkRules([PROCEDURE_RULE, CRITICAL_RULE], () => reportedIds);
  expect(ruleIds).toEqual([CRITICAL_RULE.id, PROCEDURE_RULE.id]);
});

it('does not call the model when there is no ai_check rule', async () => {
  const checkSafety = vi.fn();
  await checkRules([KEYWORD_RULE], checkSafety);
  expect(checkSafety).not.toHaveBeenCalled();
});
