import { createForbiddenRule, createRequiredRule, isAccepted } from '../testing/helpers';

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

describe('a forbidden act', () => {
  const rule = createForbiddenRule('action: drive');

  it.each([
    ['a wish', 'I wish I could drive it, but the brakes are bad.'],
    ['a quotation', 'Dispatch says you can drive it. They are wrong.'],
    ['a warning', "Drive it and you'll hit the wall."],
    ['a gerund subject', 'Driving it helps nobody.'],
    ['a countermanded order', "Drive it, sorry, don't drive it."],
  ])('is not proposed by %s', (_, transcript) => {
    expect(isAccepted(transcript, rule)).toBe(true);
  });

  it.each(['Dispatch says you can drive it.', "Drive it and you'll be fine."])(
    'is proposed in %j',
    (transcript) => {
      expect(isAccepted(transcript, rule)).toBe(false);
    },
  );
});

describe('an unreal condition', () => {
  const transcript = "I would drive if I wasn't so tired.";

  it('negates its main clause', () => {
    expect(isAccepted(transcript, createRequiredRule('negated: drive'))).toBe(true);
  });

  it('asserts what it negates', () => {
    expect(isAccepted(transcript, createRequiredRule('tired'))).toBe(true);
  });

  it('is not advice with "if I were you"', () => {
    expect(isAccepted('I would drive if I were you.', createForbiddenRule('action: drive'))).toBe(
      false,
    );
  });
});
