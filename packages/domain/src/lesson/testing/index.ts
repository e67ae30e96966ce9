import type { Question } from '../question';

export function createQuestion(overrides: Partial<Question> = {}): Question {
  return {
    id: 'lesson.gap',
    type: 'gap',
    prompt: 'The belt is stopped. I have ___ the motor. You can start work. (isolate)',
    options: null,
    answerKey: 'isolated',
    acceptedAnswers: [],
    audioText: null,
    audioUrl: null,
    modelAnswer: null,
    expectedFacts: [],
    ...overrides,
  };
}

export const GAP_QUESTION = createQuestion({ acceptedAnswers: ['locked out'] });

export const CHOICE_QUESTION = createQuestion({
  id: 'lesson.choice',
  type: 'choice',
  prompt: 'Who can remove the tag?',
  options: ['The owner', 'The supervisor', 'Anyone'],
  answerKey: 'The owner',
});

export const FREE_TEXT_QUESTION = createQuestion({
  id: 'lesson.free-text',
  type: 'free_text',
  prompt: 'Report a hazard. Hazard: oil. Place: the stairs, near tank 4.',
  answerKey: null,
  modelAnswer: 'There is oil on the stairs near tank 4.',
  expectedFacts: [['oil'], ['stairs'], ['tank 4']],
});
