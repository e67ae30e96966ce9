import type { WorkSetting } from '@caplamp/domain/common';
import { router } from 'expo-router';

import { useUiLanguage } from '@/lib/i18n';
import { useLearnerRecords, useRecordOperations, type OperationInput } from '@/lib/learner';
import { useServices } from '@/services';

export interface OnboardingAnswers {
  displayName: string;
  settings: WorkSetting[];
  /** `HH:mm`, null for no reminder, or undefined before the learner has chosen. */
  reminderTime: string | null | undefined;
  pushToken: string | null;
}

/** Saves all answers in one write, so that an interrupted Onboarding leaves no partial profile. */
export function useFinishOnboarding({
  displayName,
  settings,
  reminderTime,
  pushToken,
}: OnboardingAnswers) {
  const { clock } = useServices();
  const uiLanguage = useUiLanguage();
  const { days } = useLearnerRecords((records) => records.reminder);
  const { mutate, isPending, isSuccess, error } = useRecordOperations();

  function createOperations(): OperationInput[] {
    const changes = {
      displayName: displayName.trim(),
      settings,
      uiLanguage,
      timezone: clock.getTimeZone(),
    };
    const profileUpdate: OperationInput = { type: 'update_profile', changes };
    if (!reminderTime) return [profileUpdate];
    const reminder = { enabled: true, time: reminderTime, days, pushToken };
    return [profileUpdate, { type: 'save_reminder', reminder }];
  }

  function startPlacement() {
    mutate(createOperations(), {
      onSuccess: () => {
        router.replace('/today');
        router.push('/placement');
      },
    });
  }

  function skipPlacement() {
    mutate([...createOperations(), { type: 'skip_placement' }], {
      onSuccess: () => router.replace('/today'),
    });
  }

  return { startPlacement, skipPlacement, isSaving: isPending || isSuccess, error };
}
