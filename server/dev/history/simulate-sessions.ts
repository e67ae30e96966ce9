import type { Timestamp } from '@caplamp/domain/common';
import {
  buildLessonResult,
  createLessonState,
  setLessonAnswer,
  type Question,
} from '@caplamp/domain/lesson';
import {
  answerCurrentItem,
  buildPlacementAttempt,
  startPlacement,
} from '@caplamp/domain/placement';
import {
  buildRolePlayResult,
  createRolePlayState,
  getAnswerNode,
  getPhase,
  reduceRolePlay,
  type RolePlayAction,
} from '@caplamp/domain/roleplay';

import type { Lesson, Scenario } from '../../src/catalogue/items';
import type { Course } from './course';
import type { SeededRandom } from './seeded-random';

export interface SessionContext {
  course: Course;
  random: SeededRandom;
  startedAt: Timestamp;
  endedAt: Timestamp;
  /** Offline, `ai_check` rules and free-text feedback are left to the server. */
  isOnline: boolean;
}

const PLACEMENT_ACCURACY_BY_LEVEL = { A1: 100, A2: 95, B1: 90, B2: 20, C1: 0 };
const LESSON_ACCURACY = 80;
const UNSAFE_ANSWERS = ['Yes, I think it is okay.', 'No problem, we can start now.'];
const WRONG_TEXT_ANSWER = 'is';
const SPEECH_MS_PER_CHARACTER = 80;
const MAX_ACTION_COUNT = 200;

function selectAnswer(question: Question, accuracy: number, random: SeededRandom): string {
  const correctAnswer = question.answerKey ?? question.modelAnswer ?? '';
  if (question.type === 'free_text' || random.generateBoolean(accuracy)) return correctAnswer;
  return question.options?.find((option) => option !== correctAnswer) ?? WRONG_TEXT_ANSWER;
}

export function simulatePlacement({ course, random, startedAt }: SessionContext) {
  let state = startPlacement(course, {
    id: random.generateUuid(),
    startedAt,
    isListeningEnabled: true,
  });
  while (state.currentItem) {
    const item = state.currentItem;
    const text = selectAnswer(item, PLACEMENT_ACCURACY_BY_LEVEL[item.level], random);
    state = answerCurrentItem(course, state, { text, isSpoken: item.skill === 'speaking' });
  }
  return buildPlacementAttempt(state);
}

export function simulateLesson(
  { random, startedAt, endedAt, isOnline }: SessionContext,
  lesson: Lesson,
) {
  let state = createLessonState({ sessionId: random.generateUuid(), startedAt, lesson });
  for (const exercise of lesson.exercises) {
    const text = selectAnswer(exercise, LESSON_ACCURACY, random);
    const feedback =
      isOnline && exercise.type === 'free_text'
        ? { score: 65 + random.generateInteger(30), maintain: [], correct: [] }
        : null;
    state = setLessonAnswer(state, exercise.id, { text, feedback });
  }
  return buildLessonResult(state, endedAt);
}

/**
 * The learner answers unsafely until `blockCount` answers are blocked, all on one turn: 1 gives a
 * corrected retry, and 4 a recorded safety error.
 */
export function simulateRolePlay(
  { course, random, startedAt, endedAt, isOnline }: SessionContext,
  scenario: Scenario,
  blockCount: number,
) {
  const content = { ...course, scenario };
  const { startNodeId } = scenario;
  const unsafeAnswer = random.selectItem(UNSAFE_ANSWERS);
  let state = createRolePlayState({ sessionId: random.generateUuid(), startedAt, startNodeId });

  function selectAction(): RolePlayAction {
    const phase = getPhase(content, state);
    if (phase === 'error_recorded') return { type: 'continue_after_error' };

    const node = getAnswerNode(scenario, state.currentTurn.nodeId);
    const { intent, examples } = random.selectItem(node.branches);
    const blockedAttempts = [...state.completedTurns, state.currentTurn]
      .flatMap(({ attempts }) => attempts)
      .filter(({ outcome }) => outcome === 'blocked');
    const hasRequiredPhrase = course.safetyRules.some(
      ({ id, detector }) => detector === 'keyword_required' && node.safetyRuleIds.includes(id),
    );
    const isUnsafe = hasRequiredPhrase && blockedAttempts.length < blockCount;
    const transcript = isUnsafe ? unsafeAnswer : random.selectItem(examples);
    return {
      type: 'submit_answer',
      answer: {
        transcript,
        audioDurationMs: transcript.length * SPEECH_MS_PER_CHARACTER,
        edited: false,
      },
      verdict: { safetyCheck: isOnline ? { violatedRuleIds: [] } : null, intentMatch: { intent } },
    };
  }

  for (let actionCount = 0; getPhase(content, state) !== 'finished'; actionCount += 1) {
    if (actionCount === MAX_ACTION_COUNT) {
      throw new Error(`Scenario ${scenario.id} has not ended after ${MAX_ACTION_COUNT} actions`);
    }
    state = reduceRolePlay(content, state, selectAction());
  }
  return buildRolePlayResult({ content, state, languageRules: course.languageRules, now: endedAt });
}
