import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/lib/query';

import { useSyncOutbox } from './use-sync-outbox';

/** One attempt that the learner asked for. It also runs in offline mode, and reports its failure. */
export function useManualSync() {
  const runSync = useSyncOutbox();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: runSync,
    onSuccess: () => {
      onlineManager.setOnline(true);
      void queryClient.invalidateQueries(
        { queryKey: queryKeys.catalogueSync },
        { cancelRefetch: false },
      );
    },
  });
}
