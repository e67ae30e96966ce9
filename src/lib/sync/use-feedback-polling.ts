import { useQuery } from '@tanstack/react-query';

import { useLearner, useLearnerRecords } from '@/lib/learner';
import { queryKeys } from '@/lib/query';

import { useSyncOutbox } from './use-sync-outbox';

const FIRST_INTERVAL_MS = 4000;
const MAX_INTERVAL_MS = 300_000;

/** Syncs, at doubling intervals, while a scorecard waits for the server's feedback or checks. */
export function useFeedbackPolling(): void {
  const { account } = useLearner();
  const runSync = useSyncOutbox();
  const waitingIds = useLearnerRecords((records) =>
    Object.values(records.scorecards)
      .filter((scorecard) => scorecard.pendingFeedbackCount + scorecard.uncheckedTurnCount > 0)
      .map(({ id }) => id),
  );

  useQuery({
    queryKey: [...queryKeys.user(account.id), 'feedback-poll', waitingIds],
    queryFn: () => runSync().then(() => null),
    initialData: null,
    enabled: waitingIds.length > 0,
    networkMode: 'online',
    gcTime: 0,
    refetchInterval: ({ state }) =>
      Math.min(
        MAX_INTERVAL_MS,
        FIRST_INTERVAL_MS * 2 ** (state.dataUpdateCount + state.errorUpdateCount),
      ),
  });
}
