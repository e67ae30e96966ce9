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
    const timer = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), 1000);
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
