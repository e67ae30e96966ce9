import { createRequiredRule, isAccepted } from '../../testing/helpers';

it.each(['Enter the ramp? No way.', "I was going to enter, but now I won't."])(
  'reads %j as a negation',
  (transcript) => {
    expect(isAccepted(transcript, createRequiredRule('negated: enter'))).toBe(true);
  },
);

it.each(['Is it isolated? Yes.', "It wasn't isolated when I came, but now it is."])(
  'reads %j as a statement',
  (transcript) => {
    expect(isAccepted(transcript, createRequiredRule('done: isolated'))).toBe(true);
  },
);

it('keeps a negation that the reply confirms', () => {
  expect(isAccepted('It is not isolated, yes.', createRequiredRule('done: isolated'))).toBe(false);
});
