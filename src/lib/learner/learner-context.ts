import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect } from 'react';

import type { Account } from '@/lib/api';
import { queryKeys } from '@/lib/query';
import { UserStorage } from '@/lib/storage';
import { useServices } from '@/services';

interface Learner {
  account: Account;
  storage: UserStorage;
}

export const LearnerContext = createContext<Learner | null>(null);

/** For private routes, which render inside `LearnerContext`. */
export function useLearner(): Learner {
  const learner = use(LearnerContext);
  if (!learner) throw new Error('useLearner was called outside LearnerContext');
  return learner;
}

/** Opens the storage of `userId`, and removes that user's queries when the caller unmounts. */
export function useOpenUserStorage(userId: string): UserStorage | undefined {
  const { storage, clock } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () => () => queryClient.removeQueries({ queryKey: queryKeys.user(userId) }),
    [queryClient, userId],
  );

  return useQuery({
    queryKey: queryKeys.userStorage(userId),
    queryFn: () => UserStorage.open({ store: storage, clock, userId }),
    throwOnError: true,
  }).data;
}
