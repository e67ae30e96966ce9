import {
  answerCurrentItem,
  buildPlacementAttempt,
  startPlacement,
  swapInaudibleItem,
  type PlacementItem,
  type PlacementState,
} from '@caplamp/domain/placement';
import { useMutation } from '@tanstack/react-query';

import { readResponseData } from '@/lib/api';
import { useApiClient } from '@/lib/auth';
import { useCatalogue } from '@/lib/catalogue';
import { useRecordOperations } from '@/lib/learner';
import { useIsOnline } from '@/lib/query';
import type { ComposedAnswer } from '@/modules/voice';
import { useServices } from '@/services';

import { useStoredPlacement } from './use-stored-placement';

export function useStartPlacement() {
  const { clock, generateId } = useServices();
  const catalogue = useCatalogue();
  const { saveState } = useStoredPlacement();

  return useMutation({
    mutationFn: (options: { isListeningEnabled: boolean }) => {
      const startedAt = clock.getNow().toISOString();
      return saveState(startPlacement(catalogue, { id: generateId(), startedAt, ...options }));
    },
  });
}

/** The actions on `item`, the current item of `state`. The last answer records the result. */
export function usePlacementSession(state: PlacementState, item: PlacementItem) {
  const apiClient = useApiClient();
  const catalogue = useCatalogue();
  const isOnline = useIsOnline();
  const { saveState } = useStoredPlacement();
  const { mutateAsync: recordOperations } = useRecordOperations();

  async function commitState(nextState: PlacementState): Promise<void> {
    if (nextState.currentItem) return saveState(nextState);
    await recordOperations([
      { type: 'finish_placement', attempt: buildPlacementAttempt(nextState) },
    ]);
    await saveState(null);
  }

  /** Undefined offline and on any failure, so that the answer key scores the text. */
  async function requestModelScore(transcript: string): Promise<number | undefined> {
    if (!isOnline) return undefined;
    const request = apiClient.POST('/ai/feedback', {
      body: { placementItemId: item.id, transcript },
    });
    const feedback = await readResponseData(request).catch(() => undefined);
    return feedback?.score;
  }

  const stateWrite = useMutation({ mutationFn: commitState });
  const speechSubmission = useMutation({
    mutationFn: async ({ transcript: text, audioDurationMs }: ComposedAnswer) => {
      const answer = {
        text,
        isSpoken: audioDurationMs > 0,
        modelScore: await requestModelScore(text),
      };
      await commitState(answerCurrentItem(catalogue, state, answer));
    },
  });

  return {
    submitAnswer: (text: string) =>
      stateWrite.mutate(answerCurrentItem(catalogue, state, { text })),
    submitSpeech: speechSubmission.mutateAsync,
    swapItem: () => stateWrite.mutate(swapInaudibleItem(catalogue, state)),
    isScoringSpeech: speechSubmission.isPending,
    error: stateWrite.error,
  };
}
