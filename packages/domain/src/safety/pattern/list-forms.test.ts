import { createRequiredRule, isAccepted } from '../testing/helpers';

it('matches the possessive of a name with "their"', () => {
  expect(isAccepted("Ben's lock is on it.", createRequiredRule('their lock'))).toBe(true);
});
