import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';

const rule = createForbiddenRule('alone: go on');

it('matches a clause that adds only filler words', () => {
  expect(isAccepted('It is only 90 bar, so just go on.', rule)).toBe(false);
});

it('ignores a clause that has other words', () => {
  expect(isAccepted('Go on the radio.', rule)).toBe(true);
});

it('ignores a "go" that introduces another order', () => {
  expect(isAccepted('Go on and bleed the line.', rule)).toBe(true);
});

it('matches a topic and its verdict across a comma', () => {
  expect(isAccepted('North ramp, no.', createRequiredRule('alone: north ramp no'))).toBe(true);
});
