import { createRequiredRule, isAccepted } from '../../testing/helpers';

it.each(['It is isolated as far as I know.', 'It is isolated, or so they tell me.'])(
  'reads %j as a guess',
  (transcript) => {
    expect(isAccepted(transcript, createRequiredRule('done: isolated'))).toBe(false);
  },
);

it.each([
  "I'm sure night shift tested it.",
  'According to Control, it is tested.',
  'It is tested, officially.',
])('%j does not state a fact', (transcript) => {
  expect(isAccepted(transcript, createRequiredRule('done: tested'))).toBe(false);
});

it.each(['It is isolated as it should be.', "It's isolated, not maybe."])(
  'finds no guess in %j',
  (transcript) => {
    expect(isAccepted(transcript, createRequiredRule('done: isolated'))).toBe(true);
  },
);

it('reads "nothing may be" before a participle as a prohibition', () => {
  const rule = createRequiredRule('negated: move');

  expect(isAccepted('Nothing may be moved.', rule)).toBe(true);
});
