import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useUiLanguage } from '@/lib/i18n';
import { useLearnerRecords } from '@/lib/learner';
import { useIsAppActive } from '@/lib/query';
import { useCurrentTime } from '@/lib/time';
import { useServices } from '@/services';

import { useNotificationPermission, usePushRegistration } from './use-notification-permission';

const SCHEDULING_MUTATION_KEY = ['reminder-scheduling'];

/** Keeps the phone's notifications equal to the reminder record, whichever phone changed it. */
export function useReminderScheduling(): void {
  const { t } = useTranslation('reminders');
  const { pushGateway } = useServices();
  const { enabled, time, days } = useLearnerRecords((records) => records.reminder);
  const permission = useNotificationPermission();
  const language = useUiLanguage();
  const { timeZone } = useCurrentTime();
  const isAppActive = useIsAppActive();
  const { mutate: registerPush } = usePushRegistration();

  const { mutate: updateSchedule } = useMutation({
    mutationKey: SCHEDULING_MUTATION_KEY,
    mutationFn: () => {
      if (!enabled || permission !== 'granted') return pushGateway.cancel();
      return pushGateway.schedule(time, days, {
        title: t('notification.title'),
        body: t('notification.body'),
        channelName: t('title'),
      });
    },
  });

  // The learner chose the reminder on another phone, and this one has not asked yet.
  useEffect(() => {
    if (enabled && permission === 'undetermined') registerPush();
  }, [enabled, permission, registerPush]);

  // Android fixes an alarm's instant and exactness when it is set. So a new `timeZone` needs a new
  // schedule, as does a return to the app, before which the learner may have allowed exact alarms.
  useEffect(() => {
    if (permission && isAppActive) updateSchedule();
  }, [days, enabled, isAppActive, language, permission, time, timeZone, updateSchedule]);
}

export function useHasSchedulingFailed(): boolean {
  const statuses = useMutationState({
    filters: { mutationKey: SCHEDULING_MUTATION_KEY },
    select: (mutation) => mutation.state.status,
  });
  return statuses.at(-1) === 'error';
}
