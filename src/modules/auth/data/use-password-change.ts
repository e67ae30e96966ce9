import { useEffect, useEffectEvent } from 'react';

import { hasErrorCode, type PasswordChange } from '@/lib/api';
import { useAuthState } from '@/lib/auth';
import { useLearner } from '@/lib/learner';

import { useSetPassword } from './use-account-mutations';
import { useSendSignInEmail } from './use-sign-in';

/**
 * When the server requires a recent e-mail sign-in, this sends the e-mail and repeats the request
 * as soon as its code or link has renewed the auth session.
 */
export function usePasswordChange() {
  const { account } = useLearner();
  const token = useAuthState().data?.authSession?.token;
  const setPassword = useSetPassword();
  const sendEmail = useSendSignInEmail();
  const emailRequest = { email: account.email, isPasswordReset: false };
  const needsReauthentication = hasErrorCode(setPassword.error, 'reauthentication_required');

  function changePassword(change: PasswordChange) {
    sendEmail.reset();
    setPassword.mutate(change, {
      onError: (error) => {
        if (hasErrorCode(error, 'reauthentication_required')) sendEmail.mutate(emailRequest);
      },
    });
  }

  const repeatRequest = useEffectEvent(() => {
    if (needsReauthentication && setPassword.variables) changePassword(setPassword.variables);
  });
  useEffect(() => {
    if (token) repeatRequest();
  }, [token]);

  return {
    changePassword,
    /** The e-mail whose code the learner must enter. */
    sentRequest: sendEmail.isSuccess ? emailRequest : null,
    cancelReauthentication: sendEmail.reset,
    isPending: setPassword.isPending || sendEmail.isPending,
    isSaved: setPassword.isSuccess,
    error: needsReauthentication ? sendEmail.error : setPassword.error,
  };
}
