import type { LocalDate } from '@caplamp/domain/common';
import { isDrillDue, type SafetyDrill } from '@caplamp/domain/drill';
import type { LearnerRecords } from '@caplamp/domain/learner';

const MAX_TURNS_PER_DRILL = 5;

/** The due drills of one session. Nodes with a recorded safety error precede corrected ones. */
export function selectDueDrills(
  drills: SafetyDrill[],
  scorecards: LearnerRecords['scorecards'],
  localDate: LocalDate,
): SafetyDrill[] {
  const safetyErrors = Object.values(scorecards).flatMap((scorecard) => scorecard.safetyErrors);
  const errorNodeIds = new Set(safetyErrors.map(({ nodeId }) => nodeId));
  const dueDrills = drills.filter((drill) => isDrillDue(drill, localDate));
  return [
    ...dueDrills.filter(({ nodeId }) => errorNodeIds.has(nodeId)),
    ...dueDrills.filter(({ nodeId }) => !errorNodeIds.has(nodeId)),
  ].slice(0, MAX_TURNS_PER_DRILL);
}
