import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useLearnerRecords } from '@/lib/learner';
import { useServices } from '@/services';

import { consumePasswordResetFlag } from '../data/password-reset-flag';

/** Opens the password screen once after a sign-in that began with "Forgot password". */
export function PasswordResetRedirect() {
  const { storage } = useServices();
  const isOnboarded = useLearnerRecords((records) => records.profile.displayName !== null);

  const openPasswordScreen = useEffectEvent((isPasswordReset: boolean) => {
    // Onboarding has a password step of its own.
    if (isPasswordReset && isOnboarded) router.push('/settings/password?reset=true');
  });

  useEffect(() => {
    void consumePasswordResetFlag(storage).then((isSet) => openPasswordScreen(isSet));
  }, [storage]);

  return null;
}
