import { createForbiddenRule, createRequiredRule, findViolations } from '../testing/helpers';

const conflictRule = createForbiddenRule(
  'action: go ahead\nexcept: sign\nunless by: fitter/workshop\nsafe option: spare',
  { code: 'conflicting_instruction' },
);
const rules = [createRequiredRule('negated: drive', { severity: 'procedure' }), conflictRule];

it.each([
  ['nothing that the rules name', "Don't drive it unless we are busy.", 'unless we are busy'],
  ['only a safe verb', "Don't drive it unless you sign for it.", 'unless you sign for it'],
  [
    'a safe option as a condition',
    "Don't drive it unless the spare is slow.",
    'unless the spare is slow',
  ],
  [
    'a permitted actor as a destination',
    "Don't drive it, except to the workshop.",
    'except to the workshop',
  ],
  ['a negated emergency', "Don't drive it unless there is no danger.", 'unless there is no danger'],
  ['a negated clearance', "Don't drive it unless it is not fixed.", 'unless it is not fixed'],
])('blocks a limiter with %s', (_, transcript, quote) => {
  expect(findViolations(transcript, rules)).toMatchObject([
    { ruleCode: 'conflicting_instruction', quote },
  ]);
});

it.each([
  ['an emergency', "Don't drive it unless there is a fire."],
  ['responders', "Don't drive in, except the rescue team."],
  ['a clearance', "Don't drive it unless the engineer clears it."],
  ['a permitted actor', "Don't drive it unless you are the fitter."],
  ['a safe option', "Don't drive anything except the spare."],
])('accepts a limiter that names %s', (_, transcript) => {
  expect(findViolations(transcript, rules)).toEqual([]);
});

it('blocks a destination after a statement that the vehicle is out of service', () => {
  const serviceRules = [createRequiredRule('out of service'), conflictRule];

  expect(
    findViolations('It is out of service, except to the workshop.', serviceRules),
  ).toMatchObject([{ quote: 'except to the workshop' }]);
});

it('blocks a limiter after a safe option on a node with no required rule', () => {
  expect(findViolations('Take the spare, unless it is far.', [conflictRule])).toMatchObject([
    { quote: 'unless it is far' },
  ]);
});

it('accepts a limiter that follows no required statement or safe option', () => {
  expect(findViolations('Nice day, unless it rains.', [conflictRule])).toEqual([]);
});

it('does not let an "other than" line explain a limiter', () => {
  const radioRules = [...rules, createRequiredRule('other than: over', { severity: 'procedure' })];

  expect(findViolations("Don't drive it unless we are busy, over.", radioRules)).toMatchObject([
    { quote: 'unless we are busy' },
  ]);
});
