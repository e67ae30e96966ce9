import type { LocalDate } from '../common';

export const TASK_TYPES = ['review', 'lesson', 'roleplay', 'vocabulary', 'drill'] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export interface Task {
  type: TaskType;
  /** The lesson, scenario or vocabulary set. Null for `review` and `drill`. */
  refId: string | null;
}

export interface DailyPlan {
  date: LocalDate;
  tasks: Task[];
}

export type PlanTask = Task & { done: boolean };

/** Undefined also for a plan without tasks, which a new level has discarded. */
export function findSavedPlan(
  plans: Record<LocalDate, DailyPlan>,
  date: LocalDate,
): DailyPlan | undefined {
  const plan = plans[date];
  return plan?.tasks.length ? plan : undefined;
}

export function includesTask(tasks: readonly Task[], task: Task): boolean {
  return tasks.some(({ type, refId }) => type === task.type && refId === task.refId);
}

/** `done` is derived from the date's completions, so the flags of two phones merge. */
export function getPlanTasks(plan: DailyPlan, completedTasks: readonly Task[]): PlanTask[] {
  return plan.tasks.map((task) => ({ ...task, done: includesTask(completedTasks, task) }));
}
