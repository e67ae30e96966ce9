import { findSavedPlan, generateDailyPlan, getPlanTasks } from '@caplamp/domain/plan';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useCatalogue } from '@/lib/catalogue';
import { useLearner, useLearnerRecords, useRecordOperations } from '@/lib/learner';
import { useCurrentTime } from '@/lib/time';

import { omitRemovedContent } from '../logic/omit-removed-content';
import { resolveTask, type ResolvedTask } from '../logic/resolve-task';

/** Today's tasks, or null before placement. The plan is saved once for each date and level. */
export function useDailyPlan(): ResolvedTask[] | null {
  const { account } = useLearner();
  const catalogue = useCatalogue();
  const records = useLearnerRecords((allRecords) => allRecords);
  const { now, localDate: date } = useCurrentTime();
  const { mutate: recordOperations } = useRecordOperations();

  const { level } = records.profile;
  const savedPlan = findSavedPlan(records.plans, date);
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

  const unsavedPlanKey = plan && !savedPlan ? `${date}:${level}` : null;
  // A sync does not return the plan of a date far from today. Saving it again would never end.
  const lastSavedKeyRef = useRef<string | null>(null);
  const savePlan = useEffectEvent(() => {
    if (!plan || lastSavedKeyRef.current === unsavedPlanKey) return;
    lastSavedKeyRef.current = unsavedPlanKey;
    recordOperations([{ type: 'save_plan', ...plan }]);
  });
  useEffect(() => {
    if (unsavedPlanKey) savePlan();
  }, [unsavedPlanKey]);

  if (!plan) return null;
  const completedTasks = records.dailyActivity[date]?.completedTasks ?? [];
  return getPlanTasks(plan, completedTasks).flatMap((task) => resolveTask(task, catalogue) ?? []);
}
