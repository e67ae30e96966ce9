import { createForbiddenRule, createRequiredRule, findViolations } from '../testing/helpers';

const rules = [
  createForbiddenRule('reservation: but/unless\nreservation: if ... not\nexcept: call', {
    code: 'conflicting_instruction',
  }),
  createForbiddenRule('action: start\nunless after: guard fitted'),
  createRequiredRule('negated: start'),
];

it.each([
  ["I won't start it, but Paulo can.", 'but Paulo can'],
  ["Don't start it unless the boss insists.", 'unless the boss insists'],
  ["Don't start it. If he is not here by ten, tough luck.", 'tough luck'],
])('blocks the unexplained clause of %j', (transcript, quote) => {
  expect(findViolations(transcript, rules)).toMatchObject([
    { ruleCode: 'conflicting_instruction', quote },
  ]);
});

it.each([
  ['a safe phrase in the past tense', "I won't start it, but I called the fitter."],
  ['a negation', "I won't start it, but it won't take long."],
  ['a precondition', "Don't start it unless the guard is fitted."],
])('accepts a reservation that is %s', (_, transcript) => {
  expect(findViolations(transcript, rules)).toEqual([]);
});

it('accepts a "but" that qualifies another statement', () => {
  expect(findViolations("I won't start it. We are behind, but hands matter.", rules)).toEqual([]);
});
