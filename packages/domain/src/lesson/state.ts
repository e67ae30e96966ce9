import type { LessonSkill, Timestamp } from '../common';
import type { SafetyViolation } from '../safety';
import type { ModelFeedback } from '../scoring';
import type { Question } from './question';

export interface LessonContent {
  id: string;
  title: string;
  skill: LessonSkill;
  document: object | null;
  exercises: Question[];
}

export interface LessonAnswer {
  text: string;
  /** Null for a keyed exercise, and for free text whose feedback is pending. */
  feedback: ModelFeedback | null;
  /** Set for free text that was still unsafe on the last attempt. It gets no feedback. */
  violation?: SafetyViolation;
}

export interface LessonState<Lesson extends LessonContent = LessonContent> {
  sessionId: string;
  startedAt: Timestamp;
  /** The version that the session started with. */
  lesson: Lesson;
  stepIndex: number;
  answersByExerciseId: Record<string, LessonAnswer>;
}

export type LessonStep<Lesson extends LessonContent> =
  | { kind: 'teaching' }
  | { kind: 'document'; document: NonNullable<Lesson['document']> }
  | { kind: 'exercise'; exercise: Lesson['exercises'][number] };

export function createLessonState<Lesson extends LessonContent>(
  input: Pick<LessonState<Lesson>, 'sessionId' | 'startedAt' | 'lesson'>,
): LessonState<Lesson> {
  return { ...input, stepIndex: 0, answersByExerciseId: {} };
}

export function listLessonSteps<Lesson extends LessonContent>({
  document,
  exercises,
}: Lesson): LessonStep<Lesson>[] {
  return [
    { kind: 'teaching' },
    ...(document ? [{ kind: 'document' as const, document }] : []),
    ...exercises.map((exercise) => ({ kind: 'exercise' as const, exercise })),
  ];
}

export function getLessonProgress({ lesson, stepIndex }: LessonState) {
  return { current: stepIndex + 1, total: listLessonSteps(lesson).length };
}

export function setLessonAnswer<State extends LessonState>(
  state: State,
  exerciseId: string,
  answer: LessonAnswer,
): State {
  return { ...state, answersByExerciseId: { ...state.answersByExerciseId, [exerciseId]: answer } };
}
