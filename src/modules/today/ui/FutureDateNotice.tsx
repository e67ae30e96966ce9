import { getLocalDate, getMaxLocalDate } from '@caplamp/domain/common';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useUserState } from '@/lib/learner';
import { useCurrentTime } from '@/lib/time';

/** The server moves work with a future date to the real date, so this phone's Today cannot show it. */
export function FutureDateNotice() {
  const { t } = useTranslation('today', { keyPrefix: 'futureDate' });
  const { localDate, timeZone } = useCurrentTime();
  const syncedAt = useUserState((state) => state.syncedAt);
  const serverTime = useUserState((state) => state.serverTime);
  if (!syncedAt || !serverTime) return null;

  const syncDate = getLocalDate(new Date(syncedAt), timeZone);
  const isDateSetBack = localDate < syncDate;
  if (syncDate <= getMaxLocalDate(serverTime) || isDateSetBack) return null;

  return <Notice tone="warning" title={t('title')} message={t('message')} />;
}
