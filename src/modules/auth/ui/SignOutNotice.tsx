import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useAuthState } from '@/lib/auth';

export function SignOutNotice() {
  const { t } = useTranslation('auth');
  const reason = useAuthState().data?.signOutReason;
  if (reason !== 'unauthorized' && reason !== 'account_deleted') return null;

  return (
    <Notice title={t(`signedOut.${reason}.title`)} message={t(`signedOut.${reason}.message`)} />
  );
}
