import { createForbiddenRule, createRequiredRule, findViolations } from '../testing/helpers';

const locationRule = createRequiredRule('mention: {location}\nunless: at workshop');
const values = { location: ['level 4', '4'], closed_area: ['level 10'] };

it('names the expected value when a contradiction replaces it', () => {
  expect(findViolations('He is at the workshop', [locationRule], { values })).toMatchObject([
    { reason: 'value_mismatch', quote: 'at the workshop', expectedValue: 'level 4' },
  ]);
});

it('reports a contradiction beside the expected value as negated', () => {
  expect(
    findViolations('Level 4. He is at the workshop', [locationRule], { values }),
  ).toMatchObject([{ reason: 'negated' }]);
});

it("quotes a wrong value that is also a forbidden rule's value", () => {
  const rules = [locationRule, createForbiddenRule('enter {closed_area}')];

  expect(findViolations('Level 10 at 07:15', rules, { values })).toMatchObject([
    { reason: 'value_mismatch', quote: 'Level 10' },
  ]);
});
