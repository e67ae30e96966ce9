import { buildLessonResult } from './build-result';
import { createLessonState, setLessonAnswer } from './state';
import { CHOICE_QUESTION, FREE_TEXT_QUESTION, GAP_QUESTION } from './testing';

const NOW = '2027-01-12T15:00:00.000Z';
const EXERCISES = [CHOICE_QUESTION, GAP_QUESTION, FREE_TEXT_QUESTION];
const ANSWERS = ['The owner', 'insulated', 'Oil is on stairs.'];
const FEEDBACK = { score: 80, maintain: ['Clear.'], correct: ['Name the tank.'] };
const VIOLATION = { ruleId: 'ignore_hazard', span: { start: 0, end: 3 } };

function buildResult(texts, { exercises = EXERCISES, feedback = null, violation } = {}) {
  const lesson = { id: 'lesson', title: 'Hazards', skill: 'writing', document: null, exercises };
  let state = createLessonState({ sessionId: 'session', startedAt: NOW, lesson });
  texts.forEach((text, index) => {
    const { id, type } = exercises[index];
    const answer = type === 'free_text' ? { text, feedback, violation } : { text, feedback: null };
    state = setLessonAnswer(state, id, answer);
  });
  return buildLessonResult(state, NOW);
}

it('averages keyed answers with the score of the feedback', () => {
  expect(buildResult(ANSWERS, { feedback: FEEDBACK }).scorecard.score).toBe(60);
});

it('leaves free text without feedback out of the mean', () => {
  const { session, scorecard } = buildResult(ANSWERS);
  expect(session.turns.map(({ score }) => score)).toEqual([100, 0, null]);
  expect(scorecard).toMatchObject({ score: 50, pendingFeedbackCount: 1 });
});

it('gives unsafe free text a final score of 0', () => {
  const { scorecard } = buildResult(ANSWERS, { violation: VIOLATION });
  expect(scorecard).toMatchObject({ score: 33, pendingFeedbackCount: 0 });
});

it('lists unsafe free text as a safety error', () => {
  expect(buildResult(ANSWERS, { violation: VIOLATION }).scorecard.safetyErrors).toMatchObject([
    { ...VIOLATION, said: ANSWERS[2], corrected: FREE_TEXT_QUESTION.modelAnswer },
  ]);
});

it('quotes a wrong gap answer and its correction inside the sentence', () => {
  expect(buildResult(ANSWERS).scorecard.correct).toMatchObject([
    { quote: 'I have insulated the motor.', correction: 'I have isolated the motor.' },
  ]);
});

it('quotes a chosen option inside a prompt that has a gap', () => {
  const exercises = [{ ...CHOICE_QUESTION, prompt: '___ can remove the tag.' }];
  const { scorecard } = buildResult(['The owner'], { exercises });
  expect(scorecard.maintain).toMatchObject([{ quote: 'The owner can remove the tag.' }]);
});

it('lists the comments of the feedback', () => {
  const { maintain, correct } = buildResult(ANSWERS, { feedback: FEEDBACK }).scorecard;
  expect([maintain.at(-1).comment, correct.at(-1).comment]).toEqual(['Clear.', 'Name the tank.']);
});

it('reports each written answer with its model answer', () => {
  expect(buildResult(ANSWERS).scorecard.report).toMatchObject([
    { value: 'Oil is on stairs.', modelValue: FREE_TEXT_QUESTION.modelAnswer },
  ]);
});

it('limits Maintain to three answers, typed ones first', () => {
  const choices = ['a', 'b', 'c'].map((id) => ({ ...CHOICE_QUESTION, id }));
  const exercises = [...choices, GAP_QUESTION];
  const { scorecard } = buildResult(
    exercises.map(({ answerKey }) => answerKey),
    { exercises },
  );
  expect(scorecard.maintain.map(({ exerciseId }) => exerciseId)).toEqual([
    GAP_QUESTION.id,
    'a',
    'b',
  ]);
});

it('offers the keys of wrong answers as missed terms', () => {
  expect(buildResult(ANSWERS).scorecard.missedTerms).toEqual(['isolated']);
});

it('marks a session with an unanswered exercise as abandoned', () => {
  expect(buildResult(['The owner']).session.state).toBe('abandoned');
});
