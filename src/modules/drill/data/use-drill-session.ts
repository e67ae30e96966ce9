import { createVoluntaryDrill, type SafetyDrill } from '@caplamp/domain/drill';
import { useState } from 'react';

import { useCatalogue } from '@/lib/catalogue';
import { useLearnerRecords, useRecordOperations, type OperationInput } from '@/lib/learner';
import { useCurrentTime } from '@/lib/time';
import type { PracticeResult } from '@/modules/roleplay';

import { selectDueDrills } from '../logic/select-due-drills';

function compareByDueDate(first: SafetyDrill, second: SafetyDrill): number {
  return Date.parse(first.dueDate ?? '') - Date.parse(second.dueDate ?? '');
}

/** The unfinished drills whose node is in the catalogue, earliest due date first. */
export function useScheduledDrills(): SafetyDrill[] {
  const { answerNodesById } = useCatalogue();
  return Object.values(useLearnerRecords((records) => records.drills))
    .filter(({ nodeId, dueDate }) => dueDate !== null && answerNodesById.has(nodeId))
    .sort(compareByDueDate);
}

/** Steps through the drills that are due on mount, or only `requestedNodeId` when it is given. */
export function useDrillSession(requestedNodeId: string | undefined) {
  const scheduledDrills = useScheduledDrills();
  const records = useLearnerRecords(({ drills, passedRules, scorecards }) => ({
    drills,
    passedRules,
    scorecards,
  }));
  const { localDate } = useCurrentTime();
  const { mutateAsync: recordOperations } = useRecordOperations();
  const [turnIndex, setTurnIndex] = useState(0);
  const [drills] = useState(selectDrills);

  function selectDrills(): SafetyDrill[] {
    if (!requestedNodeId) return selectDueDrills(scheduledDrills, records.scorecards, localDate);
    const isPassed = Object.values(records.passedRules).some(
      ({ nodeId }) => nodeId === requestedNodeId,
    );
    return isPassed && !records.drills[requestedNodeId]
      ? [createVoluntaryDrill(requestedNodeId, localDate)]
      : scheduledDrills.filter(({ nodeId }) => nodeId === requestedNodeId);
  }

  async function completeTurn(
    nodeId: string,
    { outcome, violatedRuleIds }: PracticeResult,
  ): Promise<void> {
    const operations: OperationInput[] = [];
    if (outcome !== 'unchecked') operations.push({ type: 'answer_drill', nodeId, violatedRuleIds });
    if (turnIndex === drills.length - 1) {
      operations.push({ type: 'complete_task', task: { type: 'drill', refId: null } });
    }
    await recordOperations(operations);
    setTurnIndex(turnIndex + 1);
  }

  return { drills, turnIndex, completeTurn };
}
