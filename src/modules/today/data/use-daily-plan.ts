import { generateDailyPlan, getPlanTasks } from '@caplamp/domain/plan';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useCatalogue } from '@/lib/catalogue';
import { useLearner, useLearnerRecords, useRecordOperations } from '@/lib/learner';
import { useCurrentTime } from '@/lib/time';

import { omitRemovedContent } from '../logic/omit-removed-content';
import { resolveTask, type ResolvedTask } from '../logic/resolve-task';

/** Today's tasks, or null before placement. The plan is generated and saved once a local date. */
export function useDailyPlan(): ResolvedTask[] | null {
  const { account } = useLearner();
  const catalogue = useCatalogue();
  const records = useLearnerRecords((allRecords) => allRecords);
  const { now, localDate: date } = useCurrentTime();
  const { mutate: recordOperations } = useRecordOperations();

  const { level } = records.profile;
  const savedPlan = records.plans[date];
  const plan =
    savedPlan ??
    (level &&
      generateDailyPlan({
        userId: account.id,
        level,
        date,
        now,
        catalogue,
        records: omitRemovedContent(records, catalogue),
      }));

  const unsavedDate = plan && !savedPlan ? date : null;
  // A sync does not return the plan of a date far from today. Saving it again would never end.
  const lastSavedDateRef = useRef<string | null>(null);
  const savePlan = useEffectEvent(() => {
    if (!plan || lastSavedDateRef.current === date) return;
    lastSavedDateRef.current = date;
    recordOperations([{ type: 'save_plan', ...plan }]);
  });
  useEffect(() => {
    if (unsavedDate) savePlan();
  }, [unsavedDate]);

  if (!plan) return null;
  const completedTasks = records.dailyActivity[date]?.completedTasks ?? [];
  return getPlanTasks(plan, completedTasks).flatMap((task) => resolveTask(task, catalogue) ?? []);
}
