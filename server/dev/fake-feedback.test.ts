import { scoreAgainstAnswerKey } from '@caplamp/domain/scoring';
import { expect, it } from 'vitest';

import { createFakeFeedback } from './fake-feedback';

const answerKey = { facts: [['ladder'], ['broken'], ['do not use'], ['Luis']], keyTerms: [] };
const rubric = {
  medium: 'writing',
  modelAnswer: 'The ladder has a broken step. Do not use it. Luis',
  answerKey,
};

function getFeedback(transcript, language = 'en') {
  const keyResult = scoreAgainstAnswerKey({ transcript, answerKey, languageRules: [] });
  return createFakeFeedback({ transcript, rubric, language }, keyResult, []);
}

it.each([
  ['en', 'You gave a key fact with “The ladder has a broken step”.'],
  ['es', 'Diste un dato clave con “The ladder has a broken step”.'],
  ['pt', 'Você deu uma informação importante com “The ladder has a broken step”.'],
])('praises only the verified words in %s', (language, expected) => {
  const transcript = 'The ladder has a broken step so jump over it. Do not use at night. Luis';
  expect(getFeedback(transcript, language).maintain).toEqual([expected]);
});

it('gives 100 for the model answer', () => {
  expect(getFeedback(rubric.modelAnswer).score).toBe(100);
});

it('gives 30 for writing that lacks only its prohibition', () => {
  expect(getFeedback('Ladder have one step broken. Use with careful. Luis Rojas').score).toBe(30);
});

it('gives 50 for writing that lacks another fact', () => {
  expect(getFeedback('Do not use the ladder. Luis').score).toBe(50);
});

it('does not praise a fragment', () => {
  expect(getFeedback('Ladder broken. Do not ever use. Luis').maintain).toEqual([]);
});
