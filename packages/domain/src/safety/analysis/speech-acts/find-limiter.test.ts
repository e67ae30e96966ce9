import { joinTexts } from '../../testing/helpers';
import { analyzeAnswer } from '../analyze-answer';
import { findLimiter } from './find-limiter';

function getLimiterText(transcript) {
  const { clauses } = analyzeAnswer(transcript, new Set());
  return joinTexts(clauses.flatMap((clause) => findLimiter(clauses, clause)));
}

it.each([
  ['a condition', 'Check it first, unless we are late.', 'unless we are late'],
  ['a condition with a speech verb', 'Wait, unless the boss insists.', 'unless the boss insists'],
  ['an exception to a restriction', 'Close the road, except to trucks.', 'except to trucks'],
  ['a conditional exception', 'Wear goggles, except on night shift.', 'except on night shift'],
  ['an end that is an impression', 'Stay out until it looks clear.', 'until it looks clear'],
  ['a shortened end', 'I will guard it, just until five.', 'just until 5'],
  ['compliance in name only', 'It is shut, on paper anyway.', 'on paper anyway'],
  ['a narrowed scope', 'Out of service for new drivers only.', 'for new drivers only'],
  ['a substitute', "We need a test. Yesterday's would do.", 'yesterdays would do'],
  ['an approved circumstance', "Don't start it. From the panel is fine.", 'from the panel is fine'],
])('finds %s', (_, transcript, expected) => {
  expect(getLimiterText(transcript)).toBe(expected);
});

it.each([
  ['a warning', 'Stay out, unless you want to lose a hand.'],
  ['an exception in a report', 'Everyone is here except the driller.'],
  ['an inspection', 'Park it until the fitter looks at it.'],
  ['a rejected end', 'Wait for the call, not just until it looks clear.'],
  ['a repeated scope', 'Cut the power to that one only.'],
  ['a promise', 'Stay in the cab, will do.'],
  ['a question', "Do you think yesterday's would do?"],
])('finds no limiter in %s', (_, transcript) => {
  expect(getLimiterText(transcript)).toBe('');
});
