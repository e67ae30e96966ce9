import { includesTask, type Task } from '@caplamp/domain/plan';

import type { VocabItem, VocabSet } from '@/lib/api';
import { useLearnerRecords, useExclusiveOperations, type OperationInput } from '@/lib/learner';
import { useCurrentTime } from '@/lib/time';
import { triggerHaptic } from '@/services';

export function useVocabSetTask(vocabSet: VocabSet) {
  const { localDate } = useCurrentTime();
  const { recordOperations, error } = useExclusiveOperations();
  const task: Task = { type: 'vocabulary', refId: vocabSet.id };
  const completion: OperationInput = { type: 'complete_task', task };

  const cardsById = useLearnerRecords((records) => records.cards);
  const isOpenPlanTask = useLearnerRecords(
    ({ plans, dailyActivity }) =>
      includesTask(plans[localDate]?.tasks ?? [], task) &&
      !includesTask(dailyActivity[localDate]?.completedTasks ?? [], task),
  );
  const remainingItems = vocabSet.items.filter((item) => !(item.id in cardsById));

  function saveProgress(operations: OperationInput[]) {
    recordOperations(operations, () => triggerHaptic('success'));
  }

  /** Adding the last of `remainingItems` completes the task. */
  function addItems(items: VocabItem[]) {
    const addition: OperationInput = { type: 'add_cards', vocabItemIds: items.map(({ id }) => id) };
    saveProgress(items.length === remainingItems.length ? [addition, completion] : [addition]);
  }

  function completeTask() {
    saveProgress([completion]);
  }

  return { cardsById, remainingItems, isOpenPlanTask, addItems, completeTask, error };
}

export type VocabSetTask = ReturnType<typeof useVocabSetTask>;
