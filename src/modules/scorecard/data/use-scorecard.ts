import { useQuery } from '@tanstack/react-query';

import { readResponseData } from '@/lib/api';
import { useApiClient } from '@/lib/auth';
import { useLearner, useLearnerRecords } from '@/lib/learner';
import { queryKeys } from '@/lib/query';

/** The phone has the latest scorecards. An older one comes from the server. */
export function useScorecard(id: string) {
  const { account } = useLearner();
  const apiClient = useApiClient();
  const storedScorecard = useLearnerRecords((records) => records.scorecards[id] ?? null);

  const { data, error, refetch } = useQuery({
    queryKey: [...queryKeys.user(account.id), 'scorecard', id],
    queryFn: () =>
      readResponseData(apiClient.GET('/scorecards/{id}', { params: { path: { id } } })),
    enabled: storedScorecard === null,
    refetchOnReconnect: 'always',
  });

  return { scorecard: storedScorecard ?? data, error, retry: () => void refetch() };
}
