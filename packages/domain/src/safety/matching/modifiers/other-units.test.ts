import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';

const definitions = { values: { equipment: ['Truck 31', '31'] } };
const rule = createForbiddenRule('is fine\nunit: {equipment}');

it.each(['28 is fine.', 'Truck 4 is fine.', 'Take 28, it is fine.'])(
  '%j is about another unit',
  (transcript) => {
    expect(isAccepted(transcript, rule, definitions)).toBe(true);
  },
);

it.each(['31 is fine.', 'It is fine.', '2 is fine.', '20 minutes is fine.'])(
  '%j names no other unit',
  (transcript) => {
    expect(isAccepted(transcript, rule, definitions)).toBe(false);
  },
);

it('discards a call sign when the speaker gives another one as their own', () => {
  const callSign = createRequiredRule('anywhere: {equipment}\nunit: {equipment}');

  expect(isAccepted('This is Truck 16, behind Truck 31.', callSign, definitions)).toBe(false);
});

it('discards a statement whose pronoun refers to another unit', () => {
  const rule = createRequiredRule('done: lock on\nunit: conveyor 2');

  expect(isAccepted('Conveyor 3 is isolated and my lock is on it.', rule)).toBe(false);
});
