import { addDaysToLocalDate, type LocalDate } from '../common';

/** The days until the next drill, indexed by `passCount`. */
export const DRILL_INTERVAL_DAYS = [1, 3, 7] as const;

/** A role-play turn that the learner did not pass on the first attempt, or chose to practice. */
export interface SafetyDrill {
  nodeId: string;
  /** The rules that the learner has violated on this node. */
  ruleIds: string[];
  /** Consecutive due drills passed on the first attempt. */
  passCount: number;
  /** Null once every interval is passed. */
  dueDate: LocalDate | null;
}

function calculateDueDate(passCount: number, localDate: LocalDate): LocalDate | null {
  const intervalDays = DRILL_INTERVAL_DAYS[passCount];
  return intervalDays === undefined ? null : addDaysToLocalDate(localDate, intervalDays);
}

export function createDrill(nodeId: string, ruleIds: string[], localDate: LocalDate): SafetyDrill {
  return { nodeId, ruleIds, passCount: 0, dueDate: calculateDueDate(0, localDate) };
}

/** The drill of a node without a violation, which is due as soon as the learner requests it. */
export function createVoluntaryDrill(nodeId: string, localDate: LocalDate): SafetyDrill {
  return { nodeId, ruleIds: [], passCount: 0, dueDate: localDate };
}

export function isDrillDue(drill: SafetyDrill, localDate: LocalDate): boolean {
  return drill.dueDate !== null && drill.dueDate <= localDate;
}

/** A pass before the due date does not count, so the intervals cannot be skipped. */
export function passDrill(drill: SafetyDrill, localDate: LocalDate): SafetyDrill {
  if (!isDrillDue(drill, localDate)) return drill;
  const passCount = drill.passCount + 1;
  return { ...drill, passCount, dueDate: calculateDueDate(passCount, localDate) };
}
