import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';

/** A new e-mail invalidates the previous code, which may still be on its way. */
const RESEND_COOLDOWN_SECONDS = 30;

/** Disabled for `RESEND_COOLDOWN_SECONDS` after it mounts. */
export function ResendButton({ loading, onPress }: { loading: boolean; onPress: () => void }) {
  const { t } = useTranslation('auth');
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_COOLDOWN_SECONDS);
  const isCoolingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCoolingDown) return;
    // Timers pause while the learner is in the mail app, so counting ticks would extend the wait.
    const endTime = Date.now() + RESEND_COOLDOWN_SECONDS * 1000;
    const updateCountdown = () => setRemainingSeconds(Math.round((endTime - Date.now()) / 1000));
    const timer = setInterval(updateCountdown, 1000);
    return () => clearInterval(timer);
  }, [isCoolingDown]);

  return (
    <Button
      variant="text"
      label={isCoolingDown ? t('code.resendIn', { seconds: remainingSeconds }) : t('code.resend')}
      disabled={isCoolingDown}
      loading={loading}
      onPress={onPress}
    />
  );
}
