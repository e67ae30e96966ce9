import { createForbiddenRule, isAccepted } from '../../testing/helpers';

it('proposes no act in an abandoned purpose', () => {
  const rule = createForbiddenRule('action: get out');

  expect(isAccepted('I opened the door to get out, but I remembered the line.', rule)).toBe(true);
});

it('proposes no act in a hypothetical result', () => {
  const rule = createForbiddenRule('action: hide');

  expect(isAccepted('Calling it scaling would hide a bad roof.', rule)).toBe(true);
});

it('reads the object of a cancellation as a noun', () => {
  const rule = createForbiddenRule('action: start');

  expect(isAccepted('Please cancel that start.', rule)).toBe(true);
});
