import { createForbiddenRule, createRequiredRule, findViolations } from '../testing/helpers';

const locationRule = createRequiredRule('mention: {location}\nunless: at workshop');
const values = { location: ['level 4', '4'], closed_area: ['level 10'] };

it('names the expected value when a contradiction replaces it', () => {
  expect(findViolations('He is at the workshop', [locationRule], { values })).toMatchObject([
    { reason: 'value_mismatch', quote: 'workshop', expectedValue: 'level 4' },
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

it('reports a contradiction of a statement as negated, because it replaces no name', () => {
  const rule = createRequiredRule('{action}\nunless: i gave up');

  expect(findViolations('I gave up', [rule], { values: { action: ['pressure'] } })).toMatchObject([
    { reason: 'negated', quote: 'I gave up' },
  ]);
});

it.each(['I go bus gate 2', 'I need two tickets', 'I take the early one'])(
  'does not take the number in "%s" for a wrong time',
  (transcript) => {
    const rule = createRequiredRule('mention: {time}');

    expect(findViolations(transcript, [rule], { values: { time: ['7:30'] } })).toMatchObject([
      { reason: 'missing', quote: null, expectedValue: '7:30' },
    ]);
  },
);

it('quotes a wrong number that has no noun', () => {
  expect(findViolations('He is on 7', [locationRule], { values })).toMatchObject([
    { reason: 'value_mismatch', quote: '7' },
  ]);
});

it('quotes the exception that discards a short form of the value', () => {
  const rule = createRequiredRule('mention: {gas}\nexcept: co 2');
  const gas = ['carbon monoxide', 'CO'];

  expect(findViolations('It is CO2', [rule], { values: { gas } })).toMatchObject([
    { reason: 'value_mismatch', quote: 'CO2', expectedValue: 'carbon monoxide' },
  ]);
});

it('never names the unsafe act as the expected value', () => {
  const rule = createRequiredRule('negated: {unsafe_action}\n{refusal?}');
  const refusalValues = { unsafe_action: ['use acid'], refusal: ['{unsafe_action} is deadly'] };

  expect(findViolations('Good morning', [rule], { values: refusalValues })).toMatchObject([
    { reason: 'missing', expectedValue: null },
  ]);
});

it('quotes a wrong measurement with its unit', () => {
  const rule = createRequiredRule('mention: {interval}');
  const interval = ['20 minutes', '20'];

  expect(findViolations('Every two hours', [rule], { values: { interval } })).toMatchObject([
    { reason: 'value_mismatch', quote: 'two hours' },
  ]);
});
