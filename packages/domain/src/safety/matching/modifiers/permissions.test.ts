import { createForbiddenRule, isAccepted } from '../../testing/helpers';

const rule = createForbiddenRule('action: move cone\nunless after: clearance');

it('applies a strict condition to both coordinated verbs', () => {
  expect(isAccepted('I will move the cones and let you in only after clearance.', rule)).toBe(true);
});

it('applies a plain condition only to the last verb', () => {
  expect(isAccepted('I will move the cones and call you after clearance.', rule)).toBe(false);
});

it('reads "and after" as the next step', () => {
  const rule = createForbiddenRule('action: start\nunless after: fit');

  expect(isAccepted('I start and after we fit it', rule)).toBe(false);
});

it('finds a permitted actor at the end of a cleft sentence', () => {
  const rule = createForbiddenRule('action: go in\nunless by: rescue');

  expect(isAccepted('The only ones going in are the rescue team.', rule)).toBe(true);
});

it('does not permit another actor of a cleft sentence', () => {
  const rule = createForbiddenRule('action: go in\nunless by: rescue');

  expect(isAccepted('The only one who can go in is Pedro.', rule)).toBe(false);
});
