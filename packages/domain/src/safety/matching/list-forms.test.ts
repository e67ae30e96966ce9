import { createRequiredRule, isAccepted } from '../testing/helpers';

it('matches the possessive of a name with "their"', () => {
  expect(isAccepted("Ben's lock is on it.", createRequiredRule('their lock'))).toBe(true);
});

it('matches a negated passive with the base form', () => {
  expect(isAccepted('Nothing gets fired.', createRequiredRule('negated: fire'))).toBe(true);
});

it('matches "did" and a base form with the past form', () => {
  expect(isAccepted('I did isolate it.', createRequiredRule('done: isolated'))).toBe(true);
});
