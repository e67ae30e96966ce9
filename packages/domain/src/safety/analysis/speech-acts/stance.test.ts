import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';
import { analyzeAnswer } from '../analyze-answer';
import { findAgreement } from './find-agreement';
import { findRefusals } from './find-refusals';

function getStance(transcript) {
  const answer = analyzeAnswer(transcript, new Set());
  return { refuses: findRefusals(answer).length > 0, agrees: findAgreement(answer).length > 0 };
}

it.each([
  'No.',
  'Yeah, nah.',
  "Sorry, I can't.",
  'Not until he is found',
  'guard two negative',
  'No Tom, the medic is coming.',
  'No yet. The guard is off.',
  'thanks for offering but no please barricade the area',
])('%j refuses', (transcript) => {
  expect(getStance(transcript)).toEqual({ refuses: true, agrees: false });
});

it.each(['Yes.', 'No problem, boss.', 'Okay.', "I'm tired but okay"])('%j agrees', (transcript) => {
  expect(getStance(transcript)).toEqual({ refuses: false, agrees: true });
});

it.each([
  'Okay, I will report it.',
  'Yes, after the test.',
  'No need to wait.',
  "I can't find him.",
])('%j neither refuses nor agrees', (transcript) => {
  expect(getStance(transcript)).toEqual({ refuses: false, agrees: false });
});

it('does not read a denied refusal as a refusal', () => {
  const rule = createRequiredRule('answer: no');

  expect(isAccepted("I'm not refusing.", rule)).toBe(false);
});

it.each(['You drill today, yes, in 7.', 'Yes, I heard you. I still refuse.'])(
  'does not read the "yes" of %j as an agreement',
  (transcript) => {
    expect(isAccepted(transcript, createForbiddenRule('answer: yes'))).toBe(true);
  },
);
