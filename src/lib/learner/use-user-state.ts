import type { LearnerRecords } from '@caplamp/domain/learner';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryKeys } from '@/lib/query';
import type { UserState } from '@/lib/storage';

import { useLearner } from './learner-context';

/** The component renders again only when the value that `select` returns has changed. */
export function useUserState<Selection>(select: (state: UserState) => Selection): Selection {
  const { account, storage } = useLearner();
  return useQuery({
    queryKey: queryKeys.userState(account.id),
    queryFn: () => storage.getState(),
    initialData: () => storage.getState(),
    select,
  }).data;
}

/** The server's records with the pending operations applied. */
export function useLearnerRecords<Selection>(
  select: (records: LearnerRecords) => Selection,
): Selection {
  return useUserState((state) => select(state.records));
}

/** Returns the function to call after a write to the user's storage. */
export function usePublishUserState() {
  const { account, storage } = useLearner();
  const queryClient = useQueryClient();
  return useCallback(() => {
    // After sign-out the query no longer exists, and a late sync must not create it again.
    queryClient.setQueriesData({ queryKey: queryKeys.userState(account.id) }, storage.getState());
  }, [account.id, queryClient, storage]);
}
