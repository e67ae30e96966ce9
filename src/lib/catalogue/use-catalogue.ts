import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/lib/auth';
import { queryKeys } from '@/lib/query';
import { readCatalogueItems } from '@/lib/storage';
import { useServices } from '@/services';

import { createCatalogue, type Catalogue } from './catalogue';
import { syncCatalogue } from './sync-catalogue';

/** `data` is null when the phone has no catalogue. */
export function useStoredCatalogue() {
  const { storage } = useServices();
  return useQuery({
    queryKey: queryKeys.catalogue,
    queryFn: async () => {
      const items = await readCatalogueItems(storage);
      return items && createCatalogue(items);
    },
    structuralSharing: false,
    throwOnError: true,
  });
}

/** For private routes, which render only once the catalogue is on the phone. */
export function useCatalogue(): Catalogue {
  const { data } = useStoredCatalogue();
  if (!data) throw new Error('useCatalogue was called before the catalogue was loaded');
  return data;
}

/** Fetches the catalogue's changes on mount, on return to the foreground and on reconnect. */
export function useCatalogueSync() {
  const { storage } = useServices();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.catalogueSync,
    queryFn: async () => {
      const hasChanges = await syncCatalogue(storage, apiClient);
      if (hasChanges) {
        // A first read that is still in flight would otherwise be reused.
        await queryClient.cancelQueries({ queryKey: queryKeys.catalogue });
        await queryClient.invalidateQueries({ queryKey: queryKeys.catalogue });
      }
      return hasChanges;
    },
    networkMode: 'online',
    refetchOnReconnect: true,
    staleTime: 0,
  });
}
