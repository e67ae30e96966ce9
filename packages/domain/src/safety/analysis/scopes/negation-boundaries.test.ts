import { createRequiredRule, isAccepted } from '../../testing/helpers';

it.each([
  ['a second verb', 'dont lift call the medic', 'call medic'],
  ['a second activity', 'no more work going to fresh air', 'fresh air'],
  ['the end of a series', 'no drops no cream no rubbing water in the eyes', 'water'],
  ['"have" after a particle', 'no can take off have pressure', 'pressure'],
  ['"need" after a verdict', 'is not enough need permit', 'permit'],
  ['a contrasted noun', 'not the sag mill the ball mill cut his hand', 'cut hand'],
  ['a contrasted "one"', 'not mill one mill two hand injury', 'injury'],
  ['a time phrase', 'Nothing moved during the test.', 'done: test'],
  ['an order after "skip"', 'Skip the meeting and clear everyone.', 'clear everyone'],
  ['a second clause after "skip"', 'Skip the meeting and call the medic.', 'call medic'],
  ['a subject after a bare modal', 'no you cant my gas alarm went off', 'gas'],
])('ends a negation at %s', (_, transcript, pattern) => {
  expect(isAccepted(transcript, createRequiredRule(pattern))).toBe(true);
});

it.each([
  ['the complement of a verb', 'we are not bothering calling the medic', 'call medic'],
  ['the object of a series item', 'no move no call ambulance now', 'ambulance'],
  ['a second object of "skip"', 'Skip the permit and test.', 'test'],
  ['the infinitive after "no attempt"', 'I shall make no attempt to call the medic.', 'call medic'],
])('extends a negation over %s', (_, transcript, pattern) => {
  expect(isAccepted(transcript, createRequiredRule(pattern))).toBe(false);
});
