import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useUiLanguage } from '@/lib/i18n';
import { useLearnerRecords } from '@/lib/learner';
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

  // Android turns the time into an absolute alarm, so a new `timeZone` needs a new schedule.
  useEffect(() => {
    if (permission) updateSchedule();
  }, [days, enabled, language, permission, time, timeZone, updateSchedule]);
}

export function useHasSchedulingFailed(): boolean {
  const statuses = useMutationState({
    filters: { mutationKey: SCHEDULING_MUTATION_KEY },
    select: (mutation) => mutation.state.status,
  });
  return statuses.at(-1) === 'error';
}
