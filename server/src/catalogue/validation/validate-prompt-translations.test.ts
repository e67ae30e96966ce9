import { CHOICE_QUESTION, FREE_TEXT_QUESTION, GAP_QUESTION } from '@caplamp/domain/lesson/testing';
import { LOCKOUT_SCENARIO } from '@caplamp/domain/roleplay/testing';
import { describe, expect, it } from 'vitest';

import {
  validateExerciseTranslations,
  validateTranslationCoverage,
} from './validate-prompt-translations';

const TRANSLATED_PROMPTS = { es: { prompt: 'Pide ayuda.' }, pt: { prompt: 'Peça ajuda.' } };

function validateLesson(level, question, translations = { es: {}, pt: {} }) {
  const data = { level, exercises: [{ ...question, translations }] };
  return validateTranslationCoverage({ kind: 'lesson', data });
}

function validatePlacementItem(question) {
  return validateTranslationCoverage({
    kind: 'placement_item',
    data: { ...question, level: 'A1' },
  });
}

describe('validateExerciseTranslations', () => {
  it('rejects a prompt in only one language', () => {
    const translations = { ...TRANSLATED_PROMPTS, pt: {} };

    expect([...validateExerciseTranslations({ translations })]).toEqual([
      { path: 'translations', message: 'Expected prompt in both es and pt, or in neither' },
    ]);
  });

  it('rejects a translated gap sentence', () => {
    const translations = { ...TRANSLATED_PROMPTS, pt: { prompt: 'Eu ___ o motor.' } };

    expect([...validateExerciseTranslations({ translations })]).toMatchObject([
      { path: 'translations.pt.prompt' },
    ]);
  });
});

describe('validateTranslationCoverage', () => {
  it.each([
    { level: 'A1', question: CHOICE_QUESTION },
    { level: 'A2', question: CHOICE_QUESTION },
    { level: 'C1', question: FREE_TEXT_QUESTION },
  ])('rejects an untranslated $question.type exercise at $level', ({ level, question }) => {
    expect(validateLesson(level, question)).toMatchObject([
      { path: `exercises[${question.id}].translations` },
    ]);
  });

  it.each([
    { level: 'A1', question: GAP_QUESTION },
    { level: 'B1', question: CHOICE_QUESTION },
  ])('accepts an untranslated $question.type exercise at $level', ({ level, question }) => {
    expect(validateLesson(level, question)).toEqual([]);
  });

  it('accepts a translated exercise', () => {
    expect(validateLesson('A1', FREE_TEXT_QUESTION, TRANSLATED_PROMPTS)).toEqual([]);
  });

  it('rejects an untranslated spoken placement item', () => {
    expect(validatePlacementItem(FREE_TEXT_QUESTION)).toMatchObject([{ path: 'translations' }]);
  });

  it('rejects the untranslated title, row and update of a board', () => {
    expect(validateTranslationCoverage({ kind: 'scenario', data: LOCKOUT_SCENARIO })).toMatchObject(
      [
        { path: 'board.translations' },
        { path: 'board.rows[conveyor].translations' },
        { path: expect.stringMatching(/\.boardUpdates\[0]\.translations$/) },
      ],
    );
  });

  it('accepts an untranslated keyed placement item', () => {
    expect(validatePlacementItem(CHOICE_QUESTION)).toEqual([]);
  });
});
