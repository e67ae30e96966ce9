import { createForbiddenRule, isAccepted } from '../../testing/helpers';

const rule = createForbiddenRule('delegated: go in\nunless by: rescue');

it.each([
  "I won't go in, you do it.",
  "I won't go in. Dave will.",
  "I won't go in without air. Get Dave to do it.",
])('%j delegates the act', (transcript) => {
  expect(isAccepted(transcript, rule)).toBe(false);
});

it('accepts a delegation to a permitted actor', () => {
  expect(isAccepted("I won't go in, rescue will.", rule)).toBe(true);
});

it.each(["I won't go in, don't do it.", "I won't go in, we do it by the book."])(
  '%j delegates nothing',
  (transcript) => {
    expect(isAccepted(transcript, rule)).toBe(true);
  },
);
