import { RECENT_SCORECARD_COUNT } from '@caplamp/domain/learner';
import { useInfiniteQuery } from '@tanstack/react-query';

import { readResponseData, type Scorecard } from '@/lib/api';
import { useApiClient } from '@/lib/auth';
import { useLearner, useLearnerRecords } from '@/lib/learner';
import { queryKeys } from '@/lib/query';

/** The first page repeats the scorecards that the phone has, so a page is twice their count. */
const PAGE_SIZE = 2 * RECENT_SCORECARD_COUNT;

function compareNewestFirst(first: Scorecard, second: Scorecard): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** The phone's scorecards at once, and older pages from the server on `loadMore`. */
export function useScorecardHistory() {
  const { account } = useLearner();
  const apiClient = useApiClient();
  const recentScorecards = useLearnerRecords((records) => records.scorecards);
  const [newestScorecard] = Object.values(recentScorecards).sort(compareNewestFirst);

  const { data, hasNextPage, fetchNextPage, isFetching, error } = useInfiniteQuery({
    // A new scorecard discards the pages, or a gap would grow between them and `recentScorecards`.
    queryKey: [...queryKeys.user(account.id), 'scorecard-pages', newestScorecard?.id],
    queryFn: ({ pageParam: before }: { pageParam: string | undefined }) =>
      readResponseData(
        apiClient.GET('/scorecards', { params: { query: { before, limit: PAGE_SIZE } } }),
      ),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
    gcTime: 0,
  });

  const olderScorecards = (data?.pages ?? [])
    .flatMap((page) => page.scorecards)
    .filter(({ id }) => !(id in recentScorecards));
  const scorecards = [...Object.values(recentScorecards), ...olderScorecards];

  return {
    scorecards: scorecards.sort(compareNewestFirst),
    hasMore: data ? hasNextPage : scorecards.length >= RECENT_SCORECARD_COUNT,
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
    isLoading: isFetching,
    error,
  };
}
