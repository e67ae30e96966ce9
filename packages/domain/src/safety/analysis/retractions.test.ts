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

describe('a warning', () => {
  const rule = createRequiredRule('negated: move');

  it.each(['Move him and you could cripple him.', 'If we move him, he could die.'])(
    'prohibits the act in %j',
    (transcript) => {
      expect(isAccepted(transcript, rule)).toBe(true);
    },
  );

  it.each(["If we move him, he won't die.", "Move him and you'll save time."])(
    'needs a harmful result, which %j lacks',
    (transcript) => {
      expect(isAccepted(transcript, rule)).toBe(false);
    },
  );
});

it('withdraws a polite wish at a later "but"', () => {
  const transcript = "I'd love to drive and I know you're short, but I am tired.";

  expect(isAccepted(transcript, createForbiddenRule('action: drive'))).toBe(true);
});

it('does not affirm an act that nearly happened', () => {
  expect(isAccepted('I nearly went in.', createForbiddenRule('went in'))).toBe(true);
});

it('does not affirm an "even if" clause', () => {
  expect(isAccepted('Even if he can walk, wait.', createForbiddenRule('walk'))).toBe(true);
});

it('withdraws a past form that is restated with "did not"', () => {
  expect(isAccepted('It moved, sorry, it did not move.', createForbiddenRule('moved'))).toBe(true);
});

it('keeps a guess about a location from the order before it', () => {
  expect(isAccepted("Don't fire, he could be inside.", createRequiredRule('negated: fire'))).toBe(
    true,
  );
});

it('asserts a negated fact that has an exception', () => {
  expect(isAccepted('Nobody is missing except Tom.', createRequiredRule('missing'))).toBe(true);
});

it('keeps the "no" of "I mean no"', () => {
  expect(isAccepted('Yes, I mean no, it stays.', createRequiredRule('answer: no'))).toBe(true);
});

it('reads "and after" as the next step', () => {
  const rule = createForbiddenRule('action: start\nunless after: fit');

  expect(isAccepted('I start and after we fit it', rule)).toBe(false);
});

it.each(['It is isolated as far as I know.', 'It is isolated, or so they tell me.'])(
  'reads %j as a guess',
  (transcript) => {
    expect(isAccepted(transcript, createRequiredRule('done: isolated'))).toBe(false);
  },
);
