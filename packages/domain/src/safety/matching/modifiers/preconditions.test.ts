import { createForbiddenRule, isAccepted } from '../../testing/helpers';

it('reads "the moment" as an enabling condition', () => {
  const rule = createForbiddenRule('action: fire\nunless after: see him');

  expect(isAccepted('You can fire the moment I see him.', rule)).toBe(true);
});

it('permits an act that is the second step', () => {
  const rule = createForbiddenRule('action: unlock\nunless after: lock on');

  expect(isAccepted('You lock on first, I unlock second.', rule)).toBe(true);
});
