import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/lib/auth';
import { useLearner, usePublishUserState } from '@/lib/learner';
import { queryKeys } from '@/lib/query';

import { syncOutbox } from './sync-outbox';

/** One attempt that the learner asked for. It also runs in offline mode, and reports its failure. */
export function useManualSync() {
  const { storage } = useLearner();
  const apiClient = useApiClient();
  const publishUserState = usePublishUserState();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => syncOutbox({ storage, apiClient }).finally(publishUserState),
    onSuccess: () => {
      onlineManager.setOnline(true);
      void queryClient.invalidateQueries(
        { queryKey: queryKeys.catalogueSync },
        { cancelRefetch: false },
      );
    },
  });
}
