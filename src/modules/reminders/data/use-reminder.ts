import type { ReminderSetting } from '@caplamp/domain/learner';
import { useMutation } from '@tanstack/react-query';

import { useLearnerRecords, useRecordOperations } from '@/lib/learner';

import { usePushRegistration } from './use-notification-permission';

/** A blocked reminder is saved as enabled, so that it starts once the learner allows it. */
export function useReminder() {
  const savedReminder = useLearnerRecords((records) => records.reminder);
  const pushRegistration = usePushRegistration();
  const recordOperations = useRecordOperations();

  const { mutate, isPending, variables, error } = useMutation({
    // Mutations of one scope run in order, so the last of several quick changes is saved last.
    scope: { id: 'save-reminder' },
    mutationFn: async (reminder: ReminderSetting) => {
      const pushToken = reminder.enabled ? await pushRegistration.mutateAsync() : null;
      await recordOperations.mutateAsync([
        { type: 'save_reminder', reminder: { ...reminder, pushToken } },
      ]);
    },
  });

  const reminder = isPending ? variables : savedReminder;
  return {
    reminder,
    updateReminder: (changes: Partial<ReminderSetting>) => mutate({ ...reminder, ...changes }),
    error,
  };
}
