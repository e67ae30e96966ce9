import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { readResponseData } from '@/lib/api';
import { useApiClient, useAuthState } from '@/lib/auth';

import { useRevokeToken } from './use-revoke-token';
import { useCompleteSignIn } from './use-sign-in';

/**
 * Redeems the `token` of an e-mail link on mount. A link of another account replaces the current
 * auth session only after `accountSwitch.confirmSwitch`.
 */
export function useLinkSignIn(token: string) {
  const apiClient = useApiClient();
  const authSession = useAuthState().data?.authSession;
  const revokeToken = useRevokeToken();
  const [initialAccount] = useState(authSession?.account);
  const [isSwitchCanceled, setIsSwitchCanceled] = useState(false);

  const signIn = useMutation({ mutationFn: useCompleteSignIn() });
  const {
    mutate: verifyToken,
    data: linkSession,
    error: verificationError,
  } = useMutation({
    mutationFn: () => readResponseData(apiClient.POST('/auth/verify', { body: { token } })),
    onSuccess: (session) => {
      if (!initialAccount || initialAccount.id === session.account.id) signIn.mutate(session);
    },
  });

  useEffect(() => verifyToken(), [verifyToken]);

  function getResult() {
    if (isSwitchCanceled) return 'same_account';
    if (!signIn.isSuccess) return null;
    return signIn.variables.account.id === initialAccount?.id ? 'same_account' : 'new_account';
  }

  function getAccountSwitch() {
    if (!initialAccount || !linkSession || !signIn.isIdle) return null;
    return {
      currentEmail: initialAccount.email,
      nextEmail: linkSession.account.email,
      confirmSwitch: () => signIn.mutate(linkSession),
      cancelSwitch: () => {
        revokeToken(linkSession.token);
        setIsSwitchCanceled(true);
      },
    };
  }

  return {
    result: getResult(),
    accountSwitch: getAccountSwitch(),
    error: verificationError ?? signIn.error,
    retrySignIn: () => (linkSession ? signIn.mutate(linkSession) : verifyToken()),
  };
}
