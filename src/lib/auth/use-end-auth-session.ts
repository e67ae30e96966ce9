import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryKeys } from '@/lib/query';
import { deleteAuthSession, evictCatalogue, type UserStorage } from '@/lib/storage';
import { useServices } from '@/services';

import { useAuthState, type AuthState, type SignOutReason } from './use-auth-state';

/** Ends the auth session on the phone. `unauthorized` and `account_switch` keep the user's data. */
export function useEndAuthSession() {
  const services = useServices();
  const queryClient = useQueryClient();
  const token = useAuthState().data?.authSession?.token;

  return useCallback(
    async (signOutReason: SignOutReason) => {
      const authSession = queryClient.getQueryData<AuthState>(queryKeys.authState)?.authSession;
      // A late response to an earlier auth session must not end the current one.
      if (!authSession || authSession.token !== token) return;

      if (signOutReason === 'requested' || signOutReason === 'account_deleted') {
        const storageKey = queryKeys.userStorage(authSession.account.id);
        await queryClient.getQueryData<UserStorage>(storageKey)?.deleteAllEntries();
      }
      if (signOutReason === 'account_deleted') await evictCatalogue(services.storage);
      // A failure of either must not keep the learner signed in.
      await Promise.allSettled([services.pushGateway.cancel(), services.audioPlayer.clearCache()]);
      await deleteAuthSession(services);
      queryClient.setQueryData<AuthState>(queryKeys.authState, {
        authSession: null,
        signOutReason,
      });
    },
    [queryClient, services, token],
  );
}
