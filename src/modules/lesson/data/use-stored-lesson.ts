import { getLessonProgress, type LessonState } from '@caplamp/domain/lesson';

import type { Lesson } from '@/lib/api';
import { useLocalValue, useLocalValues } from '@/lib/learner';

const STATE_PREFIX = 'lesson-state:';

export function useStoredLesson(lessonId: string) {
  return useLocalValue<LessonState<Lesson>>(STATE_PREFIX + lessonId);
}

/** The unfinished lesson that was started last. */
export function useResumableLesson() {
  const states = useLocalValues<LessonState<Lesson>>(STATE_PREFIX);
  const [state] = [...states].sort((first, second) =>
    second.startedAt.localeCompare(first.startedAt),
  );
  return state ? { lesson: state.lesson, progress: getLessonProgress(state) } : null;
}
