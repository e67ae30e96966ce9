import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Exercise } from '@/lib/api';
import { useLocalValue } from '@/lib/learner';

/** Stored apart from the lesson's state, so that a keystroke does not rewrite the whole lesson. */
export function useStoredAnswerDraft(lessonId: string) {
  return useLocalValue<{ exerciseId: string; text: string }>(`lesson-answer-draft:${lessonId}`);
}

/** The answer that is being entered. Free text survives a restart. */
export function useAnswerDraft(lessonId: string, exercise: Exercise) {
  const [storedDraft, saveDraft] = useStoredAnswerDraft(lessonId);
  const [text, setText] = useState(storedDraft?.exerciseId === exercise.id ? storedDraft.text : '');
  const { mutate: storeDraft, error } = useMutation({ mutationFn: saveDraft });

  function changeText(nextText: string) {
    setText(nextText);
    if (exercise.type === 'free_text') storeDraft({ exerciseId: exercise.id, text: nextText });
  }

  return { text, changeText, error };
}
