import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Account } from '@/lib/api';
import { queryKeys } from '@/lib/query';
import {
  prepareStorageFormat,
  readAuthSession,
  saveAccount,
  saveAuthSession,
  type AuthSession,
} from '@/lib/storage';
import { useServices } from '@/services';

export type SignOutReason = 'requested' | 'account_switch' | 'unauthorized' | 'account_deleted';

export interface AuthState {
  authSession: AuthSession | null;
  /** Why the previous auth session of this launch ended. */
  signOutReason: SignOutReason | null;
}

export function useAuthState() {
  const services = useServices();
  return useQuery({
    queryKey: queryKeys.authState,
    queryFn: async (): Promise<AuthState> => {
      await prepareStorageFormat(services.storage);
      return { authSession: await readAuthSession(services), signOutReason: null };
    },
    throwOnError: true,
  });
}

export function useStartAuthSession() {
  const services = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async (authSession: AuthSession) => {
      await saveAuthSession(services, authSession);
      queryClient.setQueryData<AuthState>(queryKeys.authState, {
        authSession,
        signOutReason: null,
      });
    },
    [queryClient, services],
  );
}

export function useSaveAccount() {
  const services = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async (account: Account) => {
      const authSession = queryClient.getQueryData<AuthState>(queryKeys.authState)?.authSession;
      if (authSession?.account.id !== account.id) return;
      queryClient.setQueryData<AuthState>(queryKeys.authState, {
        authSession: { ...authSession, account },
        signOutReason: null,
      });
      await saveAccount(services, account);
    },
    [queryClient, services],
  );
}
