import { useEffect, useEffectEvent } from 'react';

import { useCurrentTime } from '@/lib/time';

import { useProfile } from '../data/use-profile';
import { useApplyUiLanguage } from '../data/use-ui-language-storage';

/** The phone follows the profile's language, and the profile follows the phone's time zone. */
export function ProfileEffects() {
  const { profile, profileUpdate } = useProfile();
  const applyUiLanguage = useApplyUiLanguage();
  const { timeZone } = useCurrentTime();
  // Until Onboarding saves them, both fields hold the server's defaults.
  const isOnboarded = profile.displayName !== null;

  useEffect(() => {
    if (isOnboarded) applyUiLanguage(profile.uiLanguage);
  }, [applyUiLanguage, isOnboarded, profile.uiLanguage]);

  // Not run when `profile.timezone` changes, or two phones in different zones would alternate.
  const saveTimeZone = useEffectEvent((timezone: string) => {
    if (isOnboarded && timezone !== profile.timezone) profileUpdate.mutate({ timezone });
  });
  useEffect(() => saveTimeZone(timeZone), [timeZone]);

  return null;
}
