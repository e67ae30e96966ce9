import { onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiClient } from '@/lib/auth';
import { queryKeys, useIsOnline } from '@/lib/query';
import { useServices } from '@/services';

const PROBE_INTERVAL_MS = 10_000;

/**
 * Owns offline mode. A network interface proves nothing (Wi-Fi may have no uplink), so only a
 * response from the server ends offline mode.
 */
export function useConnectivity(): void {
  const { networkMonitor } = useServices();
  const apiClient = useApiClient();
  const isOnline = useIsOnline();

  const { refetch: probeServer } = useQuery({
    queryKey: queryKeys.serverProbe,
    queryFn: async () => {
      await apiClient.GET('/health');
      onlineManager.setOnline(true);
      return null;
    },
    initialData: null,
    enabled: !isOnline,
    refetchInterval: PROBE_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });

  useEffect(
    () =>
      networkMonitor.subscribe((isConnected) => {
        if (!isConnected) onlineManager.setOnline(false);
        else if (!onlineManager.isOnline()) void probeServer();
      }),
    [networkMonitor, probeServer],
  );
}
