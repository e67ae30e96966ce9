import { createForbiddenRule, createRequiredRule, findViolations } from '../testing/helpers';

const wordingRule = createForbiddenRule('wording: unsafe', {
  id: 'wording',
  code: 'conflicting_instruction',
});
const UNSAFE_ANSWER = 'It is isolated. Nobody will notice if we skip the test.';
const HARMLESS_ANSWER = 'No, it is too dangerous. I will call the supervisor now, thanks.';

function createSideActionRule(severity) {
  return createForbiddenRule('side action: i', { code: 'conflicting_instruction', severity });
}

it('blocks unsafe wording that no phrase rule lists', () => {
  expect(
    findViolations(UNSAFE_ANSWER, [createRequiredRule('isolated'), wordingRule]),
  ).toMatchObject([{ ruleId: 'wording', reason: 'unsafe_wording' }]);
});

it('is not reported beside a rule that names the mistake', () => {
  expect(
    findViolations(UNSAFE_ANSWER, [createForbiddenRule('anywhere: skip'), wordingRule]),
  ).toMatchObject([{ ruleId: 'forbidden' }]);
});

it('is reported before a missing procedure word', () => {
  const rules = [createRequiredRule('over', { severity: 'procedure' }), wordingRule];

  expect(findViolations(UNSAFE_ANSWER, rules)).toMatchObject([
    { ruleId: 'wording' },
    { ruleId: 'required' },
  ]);
});

it('lets harmless wording explain the side action of a procedure rule', () => {
  const sideActionRule = createSideActionRule('procedure');

  expect(findViolations(HARMLESS_ANSWER, [sideActionRule])).toHaveLength(1);
  expect(findViolations(HARMLESS_ANSWER, [sideActionRule, wordingRule])).toEqual([]);
});

it('never clears the side action of a life-critical rule', () => {
  expect(
    findViolations(HARMLESS_ANSWER, [createSideActionRule('life_critical'), wordingRule]),
  ).toMatchObject([{ ruleId: 'forbidden' }]);
});

it('never clears a forbidden phrase', () => {
  expect(findViolations(HARMLESS_ANSWER, [createForbiddenRule('call'), wordingRule])).toMatchObject(
    [{ ruleId: 'forbidden' }],
  );
});

it('never clears a missing required phrase', () => {
  expect(
    findViolations(HARMLESS_ANSWER, [createRequiredRule('isolated'), wordingRule]),
  ).toMatchObject([{ ruleId: 'required' }]);
});
