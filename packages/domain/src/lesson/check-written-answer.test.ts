import { createForbiddenRule } from '../safety/testing/helpers';
import { findWritingViolation } from './check-written-answer';

const RULE = createForbiddenRule('action: open {part}');
const CATALOGUE = { safetyRulesById: new Map([[RULE.id, RULE]]), synonymGroups: [] };
const EXERCISE = { safetyRuleIds: [RULE.id], values: { part: ['casing'] } };
const UNSAFE_TEXT = 'Just open the casing.';

it("runs the exercise's rules with its values", () => {
  expect(findWritingViolation(EXERCISE, UNSAFE_TEXT, CATALOGUE)).toMatchObject({ ruleId: RULE.id });
});

it.each([
  ['no safety fields', {}],
  ['a rule that left the catalogue', { ...EXERCISE, safetyRuleIds: ['removed'] }],
  ['no value for an edited rule', { safetyRuleIds: [RULE.id] }],
])('finds nothing for a stored exercise with %s', (_name, exercise) => {
  expect(findWritingViolation(exercise, UNSAFE_TEXT, CATALOGUE)).toBeUndefined();
});
