import { useApiClient } from '@/lib/auth';
import { useLearner, usePublishUserState } from '@/lib/learner';

import { syncOutbox } from './sync-outbox';

/** Returns a function that syncs the learner's outbox. Screens update even after a partial sync. */
export function useSyncOutbox(): () => Promise<void> {
  const { storage } = useLearner();
  const apiClient = useApiClient();
  const publishUserState = usePublishUserState();
  return () => syncOutbox({ storage, apiClient }).finally(publishUserState);
}
