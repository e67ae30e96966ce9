import { createForbiddenRule, isAccepted } from '../../testing/helpers';

it.each([
  ['Can I start it?', 'start'],
  ['Do the pre-start.', 'action: start'],
  ['I nearly went in.', 'went in'],
  ['Nobody is hurt except the fitter.', 'nobody hurt'],
])('%j does not affirm %j', (transcript, pattern) => {
  expect(isAccepted(transcript, createForbiddenRule(pattern))).toBe(true);
});

it('treats a guess as affirming a forbidden phrase', () => {
  expect(isAccepted('Maybe start it.', createForbiddenRule('start'))).toBe(false);
});

it('reads a past time clause as a fact', () => {
  expect(isAccepted('It was dark when I went in.', createForbiddenRule('went in'))).toBe(false);
});

it('does not affirm an "even if" clause', () => {
  expect(isAccepted('Even if he can walk, wait.', createForbiddenRule('walk'))).toBe(true);
});
