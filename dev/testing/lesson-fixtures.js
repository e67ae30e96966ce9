export const EXPLANATION = 'This is the site rule.';

const addTranslations = (fields) => ({ ...fields, translations: { es: fields, pt: fields } });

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
    exercises: questions.map((question) => ({
      ...question,
      ...addTranslations({ explanation: EXPLANATION }),
    })),
    ...overrides,
  };
  return { kind: 'lesson', data };
}
