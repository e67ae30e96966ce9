import { createRequiredRule, isAccepted } from '../../testing/helpers';

const rule = createRequiredRule('mention: toe road');

it.each(['Nobody on the toe road.', 'Do not enter the toe road.'])(
  '%j names the value',
  (transcript) => {
    expect(isAccepted(transcript, rule)).toBe(true);
  },
);

it('rejects a value that is directly denied', () => {
  expect(isAccepted('Not on the toe road.', rule)).toBe(false);
});

it('accepts the definite object of a negated verb as a fact', () => {
  expect(isAccepted('I cannot stop the fire.', createRequiredRule('fire'))).toBe(true);
});

it('asserts a negated fact that has an exception', () => {
  expect(isAccepted('Nobody is missing except Tom.', createRequiredRule('missing'))).toBe(true);
});
