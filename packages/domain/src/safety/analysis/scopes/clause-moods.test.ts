import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';
import { readWords } from '../normalization/read-words';
import { isQuestion } from './clause-moods';

it('reads an inversion without a question mark as a question', () => {
  expect(isQuestion(readWords('is conveyor 2 isolated'))).toBe(true);
});

it('reads "is" before a call sign and a message as an introduction', () => {
  expect(isQuestion(readWords('is truck 14 no go to north ramp'))).toBe(false);
});

it('proposes no act in a rhetorical request', () => {
  const rule = createForbiddenRule('action: start');

  expect(isAccepted('Would you start it with your own brother underneath?', rule)).toBe(true);
});

it('proposes the act of a polite request', () => {
  const rule = createForbiddenRule('action: start');

  expect(isAccepted('Would you start it please?', rule)).toBe(false);
});

it('states the content of a question that only directs attention', () => {
  const rule = createRequiredRule('mention: east dump');

  expect(isAccepted("See the smoke at the east dump? That's me.", rule)).toBe(true);
});

it.each(['was ten fifteen in crusher intersection', 'Is open 35 millimetres more than yesterday'])(
  'reads the measurement in %j as a statement with no subject',
  (transcript) => {
    expect(isQuestion(readWords(transcript))).toBe(false);
  },
);
