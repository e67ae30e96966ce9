import {
  buildLessonResult,
  createLessonState,
  listLessonSteps,
  setLessonAnswer,
  type LessonState,
} from '@caplamp/domain/lesson';
import type { SafetyViolation } from '@caplamp/domain/safety';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components';
import { readResponseData, type Exercise, type Lesson } from '@/lib/api';
import { useApiClient } from '@/lib/auth';
import { useExclusiveOperations, type OperationInput } from '@/lib/learner';
import { useIsOnline } from '@/lib/query';
import { useServices } from '@/services';

import { useStoredAnswerDraft } from './use-answer-draft';
import { useStoredLesson } from './use-stored-lesson';

export type LessonSession = ReturnType<typeof useLessonSession>;

/** Resumes the stored session of `lesson`, or starts one. `state` changes once it is stored. */
export function useLessonSession(lesson: Lesson) {
  const { clock, generateId } = useServices();
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const outboxWrite = useExclusiveOperations();
  const [storedState, saveState] = useStoredLesson(lesson.id);
  const [, saveAnswerDraft] = useStoredAnswerDraft(lesson.id);
  const getNow = () => clock.getNow().toISOString();
  const [state, setState] = useState(
    () =>
      storedState ?? createLessonState({ lesson, sessionId: generateId(), startedAt: getNow() }),
  );

  const stateWrite = useMutation({
    mutationFn: async (nextState: LessonState<Lesson>) => {
      await saveState(nextState);
      setState(nextState);
    },
  });
  const stateDeletion = useMutation({
    mutationFn: () => Promise.all([saveState(null), saveAnswerDraft(null)]),
  });
  const feedbackRequest = useMutation({
    mutationFn: (body: { exerciseId: string; transcript: string }) =>
      readResponseData(apiClient.POST('/ai/feedback', { body })),
  });

  const steps = listLessonSteps(state.lesson);
  const isLastStep = state.stepIndex === steps.length - 1;

  function requestFeedback(exerciseId: string, text: string) {
    feedbackRequest.mutate(
      { exerciseId, transcript: text },
      {
        onSuccess: (feedback) =>
          stateWrite.mutate(setLessonAnswer(state, exerciseId, { text, feedback })),
      },
    );
  }

  function submitAnswer({ id, type }: Exercise, text: string, violation?: SafetyViolation) {
    stateWrite.mutate(setLessonAnswer(state, id, { text, feedback: null, violation }));
    if (type === 'free_text' && !violation && isOnline) requestFeedback(id, text);
  }

  function endSession(operations: OperationInput[], onEnded: () => void) {
    // The outbox already stores the result, so a failed deletion must not block navigation.
    outboxWrite.recordOperations(operations, () =>
      stateDeletion.mutate(undefined, { onSettled: onEnded }),
    );
  }

  function finishLesson() {
    const { session, scorecard } = buildLessonResult(state, getNow());
    endSession(
      [
        { type: 'complete_session', session, scorecard },
        { type: 'complete_task', task: { type: 'lesson', refId: lesson.id } },
      ],
      () => router.replace(`/scorecard/${scorecard.id}`),
    );
  }

  function advanceStep() {
    // A late reply would store this step again. The server completes the feedback after sync.
    feedbackRequest.reset();
    if (isLastStep) finishLesson();
    else stateWrite.mutate({ ...state, stepIndex: state.stepIndex + 1 });
  }

  function discardSession() {
    feedbackRequest.reset();
    const { session } = buildLessonResult(state, getNow());
    endSession([{ type: 'abandon_session', session }], navigateBack);
  }

  return {
    state,
    step: steps[state.stepIndex],
    isLastStep,
    isEnding: outboxWrite.isPending || outboxWrite.isSuccess,
    isFeedbackLoading: feedbackRequest.isPending,
    error: stateWrite.error ?? outboxWrite.error,
    submitAnswer,
    requestFeedback,
    advanceStep,
    discardSession,
  };
}
