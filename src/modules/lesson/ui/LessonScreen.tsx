import { isLevelLocked } from '@caplamp/domain/common';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { LockedItemScreen, MissingItemScreen } from '@/components';
import type { Lesson } from '@/lib/api';
import { useCatalogue } from '@/lib/catalogue';
import { useTranslatedField } from '@/lib/i18n';
import { useLearnerRecords } from '@/lib/learner';

import { useLessonSession } from '../data/use-lesson-session';
import { useStoredLesson } from '../data/use-stored-lesson';
import { DocumentStep } from './DocumentStep';
import { ExerciseStep } from './ExerciseStep';
import { TeachingStep } from './TeachingStep';

function LessonPlayer({ lesson }: { lesson: Lesson }) {
  const session = useLessonSession(lesson);
  const { step } = session;

  if (step?.kind === 'exercise')
    return <ExerciseStep key={step.exercise.id} session={session} exercise={step.exercise} />;
  if (step?.kind === 'document') return <DocumentStep session={session} document={step.document} />;
  return <TeachingStep session={session} />;
}

/** A started session outlives its catalogue entry and a level drop. */
function LessonGuard({ lessonId }: { lessonId: string }) {
  const translateField = useTranslatedField();
  const lesson = useCatalogue().lessonsById.get(lessonId);
  const learnerLevel = useLearnerRecords((records) => records.profile.level);
  const [storedState] = useStoredLesson(lessonId);
  const unlockedLesson = lesson && !isLevelLocked(lesson.level, learnerLevel) ? lesson : null;
  const [initialLesson] = useState(storedState?.lesson ?? unlockedLesson);
  const playableLesson = initialLesson ?? unlockedLesson;

  if (playableLesson) return <LessonPlayer lesson={playableLesson} />;
  if (!lesson) return <MissingItemScreen />;
  return <LockedItemScreen title={translateField(lesson, 'title')} level={lesson.level} />;
}

export function LessonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LessonGuard key={id} lessonId={id} />;
}
