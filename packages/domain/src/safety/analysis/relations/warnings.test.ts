import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';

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

it('finds the harm after a list of objects', () => {
  const rule = createForbiddenRule('skip permit');

  expect(isAccepted('Skip the permit, the test or the sentry and someone dies.', rule)).toBe(true);
});

it('does not propose the harm that the speaker predicts', () => {
  const rule = createForbiddenRule('action: fire/bury');

  expect(isAccepted('Fire now and we might bury him.', rule)).toBe(true);
});

it('warns against a gerund subject that has a subordinate clause', () => {
  const rule = createRequiredRule('negated: fire');

  expect(isAccepted('Firing while he is missing could kill him.', rule)).toBe(true);
});

it('does not warn against an act that prevents the harm', () => {
  const rule = createRequiredRule('negated: leave');

  expect(isAccepted('Leaving before the gas can kill me.', rule)).toBe(false);
});
