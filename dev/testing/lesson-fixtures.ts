import type { Exercise, Lesson } from '@/lib/api';

export const EXPLANATION = 'This is the site rule.';

function addTranslations<Fields extends object>(fields: Fields) {
  return { ...fields, translations: { es: fields, pt: fields } };
}

function createExercise({ translations, ...question }: Partial<Exercise>) {
  return {
    ...question,
    explanation: EXPLANATION,
    translations: {
      es: { ...translations?.es, explanation: EXPLANATION },
      pt: { ...translations?.pt, explanation: EXPLANATION },
    },
  };
}

export function createLessonItem(questions: Partial<Exercise>[], overrides: Partial<Lesson> = {}) {
  const data = {
    id: 'hazards',
    skill: 'writing',
    level: 'A1',
    settings: ['plant'],
    ...addTranslations({ title: 'Hazards', introduction: 'Say what and where.' }),
    teachingPoints: [
      { example: 'There is water.', ...addTranslations({ note: 'For one thing.' }) },
    ],
    document: null,
    exercises: questions.map(createExercise),
    ...overrides,
  };
  return { kind: 'lesson', data };
}

export const UNSAFE_ANSWER_RULE_ITEM = {
  kind: 'safety_rule',
  data: {
    id: 'ignore_hazard',
    code: 'ignore_hazard',
    detector: 'keyword_forbidden',
    severity: 'life_critical',
    pattern: 'action: ignore {hazard}',
    ...addTranslations({
      title: 'The hazard stays',
      practice: 'Control the hazard',
      description: 'Someone can slip.',
      correctionHint: 'Ask for a clean-up.',
    }),
  },
};
