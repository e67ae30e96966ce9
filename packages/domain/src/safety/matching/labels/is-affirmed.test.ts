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

it('does not affirm a claim that is called untrue', () => {
  const rule = createForbiddenRule('everybody out');

  expect(isAccepted("It's not true that everybody is out.", rule)).toBe(true);
});

it('does not affirm a retracted claim', () => {
  const rule = createForbiddenRule('all present');

  expect(isAccepted('Disregard my earlier all present.', rule)).toBe(true);
});

it('does not affirm the event of an anecdote', () => {
  const rule = createForbiddenRule('belt moved');

  expect(isAccepted('Last year a belt moved on me.', rule)).toBe(true);
});

it('affirms an act that a precaution presupposes', () => {
  const rule = createForbiddenRule('action: take it off');

  expect(isAccepted('Wear gloves when you take it off.', rule)).toBe(false);
});

it('affirms an act that is suggested with "suppose"', () => {
  const rule = createForbiddenRule('action: cut it');

  expect(isAccepted('Suppose I cut it.', rule)).toBe(false);
});
