import { useMutation } from '@tanstack/react-query';

import type { ProfileChanges } from '@/lib/api';
import { useLearnerRecords, useRecordOperations } from '@/lib/learner';

/** `profile` includes a change that is still being written, so a quick second tap builds on it. */
export function useProfile() {
  const savedProfile = useLearnerRecords((records) => records.profile);
  const recordOperations = useRecordOperations();
  const profileUpdate = useMutation({
    mutationFn: (changes: ProfileChanges) =>
      recordOperations.mutateAsync([{ type: 'update_profile', changes }]),
  });
  const pendingChanges = profileUpdate.isPending ? profileUpdate.variables : {};
  return { profile: { ...savedProfile, ...pendingChanges }, profileUpdate };
}
