import { useQuery } from '@tanstack/react-query';

import { useLearner, useLearnerRecords } from '@/lib/learner';
import { queryKeys, useIsAppActive, useIsOnline } from '@/lib/query';

import { useSyncOutbox } from './use-sync-outbox';

const FIRST_INTERVAL_MS = 4000;
const MAX_INTERVAL_MS = 300_000;

/** Syncs, at doubling intervals, while a scorecard waits for the server's feedback or checks. */
export function useFeedbackPolling(): void {
  const { account } = useLearner();
  const runSync = useSyncOutbox();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const waitingIds = useLearnerRecords((records) =>
    Object.values(records.scorecards)
      .filter((scorecard) => scorecard.pendingFeedbackCount + scorecard.uncheckedTurnCount > 0)
      .map(({ id }) => id),
  );

  useQuery({
    // A new key restarts the intervals, after a reconnection and a return to the foreground.
    queryKey: [...queryKeys.user(account.id), 'feedback-poll', waitingIds, isOnline, isAppActive],
    queryFn: () => runSync().then(() => null),
    initialData: null,
    enabled: isOnline && waitingIds.length > 0,
    networkMode: 'online',
    gcTime: 0,
    refetchInterval: ({ state }) =>
      Math.min(
        MAX_INTERVAL_MS,
        FIRST_INTERVAL_MS * 2 ** (state.dataUpdateCount + state.errorUpdateCount),
      ),
  });
}
