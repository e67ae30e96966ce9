import { onlineManager } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createApiClient, type ApiClient } from '@/lib/api';
import { useServices } from '@/services';

import { useAuthState } from './use-auth-state';
import { useEndAuthSession } from './use-end-auth-session';

/** A client with the current token. Its failures switch to offline mode or end the auth session. */
export function useApiClient(): ApiClient {
  const { apiBaseUrl, fetch } = useServices();
  const token = useAuthState().data?.authSession?.token;
  const endAuthSession = useEndAuthSession();

  return useMemo(
    () =>
      createApiClient({
        baseUrl: apiBaseUrl,
        fetch,
        token,
        onError: ({ code }) => {
          if (code === 'network_unreachable') onlineManager.setOnline(false);
          if (code === 'unauthorized' || code === 'account_deleted') void endAuthSession(code);
        },
      }),
    [apiBaseUrl, endAuthSession, fetch, token],
  );
}
