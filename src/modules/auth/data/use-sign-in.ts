import { onlineManager, useMutation } from '@tanstack/react-query';

import { readResponseData, type SignInResponse } from '@/lib/api';
import { useApiClient, useAuthState, useEndAuthSession, useStartAuthSession } from '@/lib/auth';
import { useUiLanguage } from '@/lib/i18n';
import { useServices } from '@/services';

import { normalizeEmail } from '../logic/credentials';
import { savePasswordResetFlag } from './password-reset-flag';
import { useRevokeToken } from './use-revoke-token';

/** Starts the auth session of a sign-in response, in place of the current one if there is any. */
export function useCompleteSignIn() {
  const previousSession = useAuthState().data?.authSession;
  const startAuthSession = useStartAuthSession();
  const endAuthSession = useEndAuthSession();
  const revokeToken = useRevokeToken();

  return async (nextSession: SignInResponse) => {
    if (previousSession && previousSession.account.id !== nextSession.account.id) {
      await endAuthSession('account_switch');
    }
    // The server has just answered, so the first download need not wait for the next probe.
    onlineManager.setOnline(true);
    await startAuthSession(nextSession);
    if (previousSession) revokeToken(previousSession.token);
  };
}

export interface SignInEmailRequest {
  email: string;
  /** Opens the password screen after the sign-in. */
  isPasswordReset: boolean;
}

export function useSendSignInEmail() {
  const { storage } = useServices();
  const apiClient = useApiClient();
  const language = useUiLanguage();
  return useMutation({
    mutationFn: async ({ email, isPasswordReset }: SignInEmailRequest) => {
      await apiClient.POST('/auth/email-link', {
        body: { email: normalizeEmail(email), language },
      });
      await savePasswordResetFlag(storage, isPasswordReset);
    },
  });
}

export function useCodeSignIn(email: string) {
  const apiClient = useApiClient();
  const completeSignIn = useCompleteSignIn();
  return useMutation({
    mutationFn: async (code: string) => {
      const body = { email: normalizeEmail(email), code };
      await completeSignIn(await readResponseData(apiClient.POST('/auth/verify', { body })));
    },
  });
}

export function usePasswordSignIn(email: string) {
  const { storage } = useServices();
  const apiClient = useApiClient();
  const completeSignIn = useCompleteSignIn();
  return useMutation({
    mutationFn: async (password: string) => {
      const body = { email: normalizeEmail(email), password };
      const authSession = await readResponseData(apiClient.POST('/auth/password', { body }));
      await savePasswordResetFlag(storage, false);
      await completeSignIn(authSession);
    },
  });
}
