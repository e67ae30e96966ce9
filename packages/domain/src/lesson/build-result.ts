import type { Timestamp } from '../common';
import {
  calculateScoreTotals,
  createCommentItems,
  type FeedbackItem,
  type SafetyError,
  type Scorecard,
  type Session,
  type Turn,
} from '../scoring';
import { fillGapSentence, hasSingleGap, isAnswerCorrect, type Question } from './question';
import type { LessonAnswer, LessonState } from './state';

interface AnsweredExercise extends LessonAnswer {
  exercise: Question;
}

const MAX_MAINTAIN_ANSWER_COUNT = 3;
const MAX_CORRECTION_COUNT = 5;
/** The API's limit for `Scorecard.report`. */
const MAX_REPORT_FIELD_COUNT = 20;

function scoreAnswer({ exercise, text, feedback, violation }: AnsweredExercise): number | null {
  if (violation) return 0;
  if (exercise.type === 'free_text') return feedback?.score ?? null;
  return isAnswerCorrect(exercise, text) ? 100 : 0;
}

function createTurn(answer: AnsweredExercise): Turn {
  return {
    nodeId: null,
    exerciseId: answer.exercise.id,
    transcript: answer.text,
    audioDurationMs: 0,
    edited: false,
    matchedIntent: null,
    checkedRuleIds: [],
    safetyViolations: [],
    uncheckedRuleIds: [],
    retryCount: 0,
    score: scoreAnswer(answer),
  };
}

function quoteAnswer({ prompt }: Question, text: string): string {
  return hasSingleGap(prompt) ? fillGapSentence(prompt, text) : text;
}

/** Typed answers come first, because recalling a word shows more than recognizing it. */
function listMaintainItems(correctAnswers: AnsweredExercise[]): FeedbackItem[] {
  const gapAnswers = correctAnswers.filter(({ exercise }) => exercise.type === 'gap');
  const choiceAnswers = correctAnswers.filter(({ exercise }) => exercise.type !== 'gap');
  return [...gapAnswers, ...choiceAnswers]
    .slice(0, MAX_MAINTAIN_ANSWER_COUNT)
    .map(({ exercise, text }) => ({
      kind: 'correct_answer',
      exerciseId: exercise.id,
      quote: quoteAnswer(exercise, text),
    }));
}

function listCorrectionItems(wrongAnswers: AnsweredExercise[]): FeedbackItem[] {
  return wrongAnswers.slice(0, MAX_CORRECTION_COUNT).flatMap(({ exercise, text }) => {
    if (exercise.answerKey === null) return [];
    return {
      kind: 'wrong_answer',
      exerciseId: exercise.id,
      quote: quoteAnswer(exercise, text),
      correction: quoteAnswer(exercise, exercise.answerKey),
    };
  });
}

function listWrittenAnswers(answers: AnsweredExercise[]): Scorecard['report'] {
  return answers
    .flatMap(({ exercise: { id, prompt, modelAnswer }, text }) =>
      modelAnswer === null
        ? []
        : { fieldId: id, label: prompt, value: text, modelValue: modelAnswer },
    )
    .slice(0, MAX_REPORT_FIELD_COUNT);
}

/** The exercise already scores 0, so the error has no penalty. */
function listSafetyErrors(answers: AnsweredExercise[]): SafetyError[] {
  return answers.flatMap(({ exercise: { id, modelAnswer }, text, violation }) => {
    if (!violation || modelAnswer === null) return [];
    const { ruleId, span } = violation;
    return { ruleId, nodeId: id, said: text, span, corrected: modelAnswer, penalized: false };
  });
}

/** The session is `abandoned` when an exercise has no answer. */
export function buildLessonResult(
  { sessionId, startedAt, lesson, answersByExerciseId }: LessonState,
  now: Timestamp,
): { session: Session; scorecard: Scorecard } {
  const answers = lesson.exercises.flatMap((exercise) => {
    const answer = answersByExerciseId[exercise.id];
    return answer ? { ...answer, exercise } : [];
  });
  const keyedAnswers = answers.filter(({ exercise }) => exercise.type !== 'free_text');
  const correctAnswers = keyedAnswers.filter(({ exercise, text }) =>
    isAnswerCorrect(exercise, text),
  );
  const wrongAnswers = keyedAnswers.filter((answer) => !correctAnswers.includes(answer));
  const listCommentItems = (listName: 'maintain' | 'correct') =>
    createCommentItems(answers.flatMap(({ feedback }) => feedback?.[listName] ?? []));

  const turns = answers.map(createTurn);
  const identity = { id: sessionId, kind: 'lesson', refId: lesson.id } as const;
  const state = answers.length === lesson.exercises.length ? 'completed' : 'abandoned';
  return {
    session: { ...identity, state, startedAt, endedAt: now, turns },
    scorecard: {
      ...identity,
      ...calculateScoreTotals(turns, []),
      sessionId,
      title: lesson.title,
      skill: lesson.skill,
      passedTurnCount: correctAnswers.length,
      maintain: [...listMaintainItems(correctAnswers), ...listCommentItems('maintain')],
      correct: [...listCorrectionItems(wrongAnswers), ...listCommentItems('correct')],
      safetyErrors: listSafetyErrors(answers),
      missedTerms: wrongAnswers.flatMap(({ exercise }) => exercise.answerKey ?? []),
      report: listWrittenAnswers(answers),
      createdAt: now,
      feedbackReceivedAt: null,
    },
  };
}
