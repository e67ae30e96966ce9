import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { hasErrorCode, type Operation } from '@/lib/api';
import { useUserState } from '@/lib/learner';
import { queryKeys, useIsAppActive, useIsOnline } from '@/lib/query';

import { useSyncOutbox } from './use-sync-outbox';

/** Grades come seconds apart, so they wait this long to share a request. */
const REVIEW_SYNC_DELAY_MS = 30_000;

function getSyncDelayMs(pendingOperations: Operation[]): number | null {
  if (pendingOperations.length === 0) return null;
  return pendingOperations.every(({ type }) => type === 'review_card') ? REVIEW_SYNC_DELAY_MS : 0;
}

/**
 * Syncs on mount, on reconnect, when the app enters or leaves the foreground, and when the outbox
 * has operations. The mutation pauses in offline mode and retries until the token is refused.
 */
export function useBackgroundSync() {
  const runSync = useSyncOutbox();
  const syncDelayMs = useUserState((state) => getSyncDelayMs(state.pendingOperations));
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  const { mutate, isPending, failureReason } = useMutation({
    mutationKey: queryKeys.backgroundSync,
    mutationFn: runSync,
    networkMode: 'online',
    retry: (_failureCount, error) => !hasErrorCode(error, 'unauthorized', 'account_deleted'),
  });

  const startSync = useEffectEvent(() => {
    if (!isPending) mutate();
  });

  useEffect(() => {
    if (isOnline) startSync();
  }, [isOnline, isAppActive]);

  useEffect(() => {
    if (syncDelayMs === null || isPending) return;
    const timer = setTimeout(() => startSync(), syncDelayMs);
    return () => clearTimeout(timer);
  }, [syncDelayMs, isPending]);

  return { error: failureReason };
}
