import type { PlanTask } from '@caplamp/domain/plan';

import type { Lesson, Scenario, VocabSet } from '@/lib/api';
import type { Catalogue } from '@/lib/catalogue';

export type ResolvedTask = { done: boolean } & (
  | { type: 'roleplay'; scenario: Scenario }
  | { type: 'lesson'; lesson: Lesson }
  | { type: 'vocabulary'; vocabSet: VocabSet }
  | { type: 'review' }
  | { type: 'drill' }
);

/** Undefined when the task's item has left the catalogue. */
export function resolveTask(
  { type, refId, done }: PlanTask,
  catalogue: Catalogue,
): ResolvedTask | undefined {
  if (type === 'review' || type === 'drill') return { type, done };
  if (refId === null) return undefined;
  if (type === 'roleplay') {
    const scenario = catalogue.scenariosById.get(refId);
    return scenario && { type, done, scenario };
  }
  if (type === 'lesson') {
    const lesson = catalogue.lessonsById.get(refId);
    return lesson && { type, done, lesson };
  }
  const vocabSet = catalogue.vocabSetsById.get(refId);
  return vocabSet && { type, done, vocabSet };
}

/** True when `task` is not done and is the lesson or scenario `refId`. */
export function isOpenTaskFor(task: ResolvedTask, refId: string | null): boolean {
  if (task.done) return false;
  if (task.type === 'roleplay') return task.scenario.id === refId;
  return task.type === 'lesson' && task.lesson.id === refId;
}
