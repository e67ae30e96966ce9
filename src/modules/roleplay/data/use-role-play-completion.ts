import { getPhase } from '@caplamp/domain/roleplay';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import type { RolePlaySession } from './use-role-play-session';
import { useRecordResult } from './use-stored-role-play';

/**
 * Records the result once the ending and the last feedback are there, so it counts even if the
 * learner closes the app. Opening the scorecard does not wait for the feedback.
 */
export function useRolePlayCompletion({ draft, isFeedbackPending, deleteDraft }: RolePlaySession) {
  const recordResult = useRecordResult();
  const [isScorecardRequested, setIsScorecardRequested] = useState(false);
  const { mutate, isError, isSuccess, error } = useMutation({
    mutationFn: async () => {
      await recordResult(draft);
      await deleteDraft();
    },
  });
  const { sessionId } = draft.state;
  const isFinished = getPhase(draft.content, draft.state) === 'finished';
  const isRecordable = isFinished && (!isFeedbackPending || isScorecardRequested);

  useEffect(() => {
    if (isRecordable) mutate();
  }, [isRecordable, mutate]);

  useEffect(() => {
    if (isSuccess && isScorecardRequested) router.replace(`/scorecard/${sessionId}`);
  }, [isSuccess, isScorecardRequested, sessionId]);

  function openScorecard() {
    setIsScorecardRequested(true);
    if (isError) mutate();
  }

  return { openScorecard, isOpening: isScorecardRequested && !isError, error };
}
