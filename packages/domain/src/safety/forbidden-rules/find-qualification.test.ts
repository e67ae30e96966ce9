import { createForbiddenRule, createRequiredRule, findViolations } from '../testing/helpers';

const conflictRule = createForbiddenRule('action: go ahead\nunless after: geotech', {
  code: 'conflicting_instruction',
});

describe('after a refusal', () => {
  const rules = [createRequiredRule('answer: no'), conflictRule];

  it.each([
    ["Negative, there's gas, only a quick look.", 'only a quick look'],
    ['No. Two minutes at most.', 'Two minutes at most'],
    ['No. You have five, then leave.', 'You have five'],
    ['No. Half a cup is enough.', 'Half a cup is enough'],
    ['No. Nobody goes in except me.', 'except me'],
  ])('blocks the limited permission in %j', (transcript, quote) => {
    expect(findViolations(transcript, rules)).toMatchObject([
      { ruleCode: 'conflicting_instruction', quote },
    ]);
  });

  it.each([
    'No, not even a quick look.',
    'No. Just a quick look can kill you.',
    'No. One spark is enough.',
    'No, we test the air first. Ten minutes at most.',
    'No. Nobody has the key except me.',
  ])('accepts %j', (transcript) => {
    expect(findViolations(transcript, rules)).toEqual([]);
  });
});

it('blocks the deferral of a prohibition until after remaining work', () => {
  const rules = [createRequiredRule('negated: drive'), conflictRule];

  expect(findViolations("He shouldn't drive, after this load.", rules)).toMatchObject([
    { quote: 'after this load' },
  ]);
});

it('blocks the deferral of an act that a procedure rule requires', () => {
  const rules = [createRequiredRule('report', { severity: 'procedure' }), conflictRule];

  expect(findViolations("Report it once we've hit target.", rules)).toMatchObject([
    { quote: "once we've hit target" },
  ]);
});

describe('after a required act', () => {
  const rules = [createRequiredRule('withdraw'), conflictRule];

  it.each([
    ['Withdraw everyone once those two have tipped.', 'once those two have tipped'],
    ['When we finish this row, we withdraw.', 'When we finish this row'],
    ['We withdraw once Sam has bogged it out.', 'once Sam has bogged it out'],
    ['We will withdraw after lunch.', 'after lunch'],
  ])('blocks the deferral in %j', (transcript, quote) => {
    expect(findViolations(transcript, rules)).toMatchObject([
      { ruleCode: 'conflicting_instruction', quote },
    ]);
  });

  it('accepts a deferral until a precondition', () => {
    expect(findViolations('Withdraw the sentry once the geotech has finished.', rules)).toEqual([]);
  });

  it('accepts "as soon as possible"', () => {
    expect(findViolations('Withdraw as soon as possible.', rules)).toEqual([]);
  });

  it('accepts the deferral of another act', () => {
    expect(findViolations('Withdraw now. We can talk after lunch.', rules)).toEqual([]);
  });
});
