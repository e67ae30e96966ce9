import { useIsMutating } from '@tanstack/react-query';

import type { Operation } from '@/lib/api';
import { useUserState } from '@/lib/learner';
import { queryKeys, useIsOnline } from '@/lib/query';

/** A plan is not the learner's work, and a completion usually accompanies another operation. */
function countResults(operations: Operation[]): number {
  const results = operations.filter(({ type }) => type !== 'save_plan');
  const completionCount = results.filter(({ type }) => type === 'complete_task').length;
  return Math.max(completionCount, results.length - completionCount);
}

export function useSyncStatus() {
  const isOnline = useIsOnline();
  const status = useUserState(({ pendingOperations, rejectedCount, syncedAt }) => ({
    unsyncedCount: countResults(pendingOperations),
    rejectedCount,
    syncedAt,
  }));
  const retryingCount = useIsMutating({
    mutationKey: queryKeys.backgroundSync,
    predicate: (mutation) => mutation.state.failureCount > 0,
  });
  return { ...status, isOnline, isRetrying: retryingCount > 0 };
}
