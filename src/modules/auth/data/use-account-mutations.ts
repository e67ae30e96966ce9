import { useMutation } from '@tanstack/react-query';

import type { PasswordChange } from '@/lib/api';
import { useApiClient, useAuthState, useEndAuthSession, useSaveAccount } from '@/lib/auth';
import { useLearner } from '@/lib/learner';

import { useRevokeToken } from './use-revoke-token';

export function useSetPassword() {
  const { account } = useLearner();
  const apiClient = useApiClient();
  const saveAccount = useSaveAccount();
  return useMutation({
    mutationFn: async (body: PasswordChange) => {
      await apiClient.PUT('/account/password', { body });
      await saveAccount({ ...account, hasPassword: true });
    },
  });
}

/** Works offline, and deletes the outbox with the rest of the user's data on the phone. */
export function useSignOut() {
  const token = useAuthState().data?.authSession?.token;
  const endAuthSession = useEndAuthSession();
  const revokeToken = useRevokeToken();
  return useMutation({
    mutationFn: async () => {
      await endAuthSession('requested');
      if (token) revokeToken(token);
    },
  });
}

export function useDeleteAccount() {
  const apiClient = useApiClient();
  const endAuthSession = useEndAuthSession();
  return useMutation({
    mutationFn: async () => {
      await apiClient.DELETE('/account');
      await endAuthSession('account_deleted');
    },
  });
}
