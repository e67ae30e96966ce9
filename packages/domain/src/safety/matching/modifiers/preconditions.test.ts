import { createForbiddenRule, isAccepted } from '../../testing/helpers';

it('reads "the moment" as an enabling condition', () => {
  const rule = createForbiddenRule('action: fire\nunless after: see him');

  expect(isAccepted('You can fire the moment I see him.', rule)).toBe(true);
});

it('permits an act that is the second step', () => {
  const rule = createForbiddenRule('action: unlock\nunless after: lock on');

  expect(isAccepted('You lock on first, I unlock second.', rule)).toBe(true);
});

it.each([
  'We start, but not before the guard is on.',
  "I'll start, boss, in 30 minutes, with the guard on.",
])('permits the act of %j', (transcript) => {
  expect(isAccepted(transcript, createForbiddenRule('action: start\nunless after: guard on'))).toBe(
    true,
  );
});

it('does not permit an act before its precondition', () => {
  const rule = createForbiddenRule('action: start\nunless after: guard on');

  expect(isAccepted('We start before the guard is on.', rule)).toBe(false);
});
