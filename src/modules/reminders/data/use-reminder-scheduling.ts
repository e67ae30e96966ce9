import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLearnerRecords } from '@/lib/learner';
import { useCurrentTime } from '@/lib/time';
import { useServices } from '@/services';

import { useNotificationPermission, usePushRegistration } from './use-notification-permission';

/** Keeps the phone's notifications equal to the reminder record, whichever phone changed it. */
export function useReminderScheduling(): void {
  const { t } = useTranslation('reminders');
  const { pushGateway } = useServices();
  const { enabled, time, days } = useLearnerRecords((records) => records.reminder);
  const permission = useNotificationPermission();
  const { mutate: registerPush } = usePushRegistration();
  const { timeZone } = useCurrentTime();

  // The learner chose the reminder on another phone, and this one has not asked yet.
  useEffect(() => {
    if (enabled && permission === 'undetermined') registerPush();
  }, [enabled, permission, registerPush]);

  // Android turns the time into an absolute alarm, so a new `timeZone` needs a new schedule.
  useEffect(() => {
    if (permission === undefined) return;
    if (enabled && permission === 'granted') {
      void pushGateway.schedule(time, days, {
        title: t('notification.title'),
        body: t('notification.body'),
        channelName: t('title'),
      });
    } else {
      void pushGateway.cancel();
    }
  }, [days, enabled, permission, pushGateway, t, time, timeZone]);
}
