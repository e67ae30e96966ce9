import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';

describe('a required fact', () => {
  const rule = createRequiredRule('missing');

  it.each(['The driller was missing, but he just walked in.', 'He is missing. Just kidding.'])(
    'is withdrawn in %j',
    (transcript) => {
      expect(isAccepted(transcript, rule)).toBe(false);
    },
  );

  it.each([
    'He was missing at the count, but we are all safe.',
    'He is missing, but we just called.',
  ])('still holds in %j', (transcript) => {
    expect(isAccepted(transcript, rule)).toBe(true);
  });
});

it('does not read a contrasted past state as a claim', () => {
  const rule = createForbiddenRule('brakes fine');

  expect(isAccepted('The brakes were fine at midnight, then they failed.', rule)).toBe(true);
});

it('does not affirm a state that has ended', () => {
  const rule = createForbiddenRule('stairs safe');

  expect(isAccepted('The stairs were safe but now they are wet.', rule)).toBe(true);
});
