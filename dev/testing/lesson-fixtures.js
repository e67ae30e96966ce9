export const EXPLANATION = 'This is the site rule.';

const addTranslations = (fields) => ({ ...fields, translations: { es: fields, pt: fields } });

function createExercise({ translations, ...question }) {
  return {
    ...question,
    explanation: EXPLANATION,
    translations: {
      es: { ...translations?.es, explanation: EXPLANATION },
      pt: { ...translations?.pt, explanation: EXPLANATION },
    },
  };
}

export function createLessonItem(questions, overrides) {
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
