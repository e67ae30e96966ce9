import { createRequiredRule, isAccepted } from '../../testing/helpers';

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
