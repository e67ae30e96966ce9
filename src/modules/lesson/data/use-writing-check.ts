import { findWritingViolation, MAX_WRITING_ATTEMPT_COUNT } from '@caplamp/domain/lesson';
import type { SafetyViolation } from '@caplamp/domain/safety';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Exercise } from '@/lib/api';
import { useCatalogue } from '@/lib/catalogue';
import { triggerHaptic } from '@/services';

import type { LessonSession } from './use-lesson-session';

export interface UnsafeAttempt {
  text: string;
  violation: SafetyViolation;
  attemptNumber: number;
}

/** Submits a written answer only when it passes its safety rules, or on the last attempt. */
export function useWritingCheck(session: LessonSession, exercise: Exercise) {
  const catalogue = useCatalogue();
  const [blockedAttempt, setBlockedAttempt] = useState<UnsafeAttempt | null>(null);

  function submitWriting(text: string) {
    const violation = findWritingViolation(exercise, text, catalogue);
    if (!violation) return session.submitAnswer(exercise, text);

    triggerHaptic('error');
    // The banner needs the space that the keyboard takes.
    Keyboard.dismiss();
    const attemptNumber = (blockedAttempt?.attemptNumber ?? 0) + 1;
    if (attemptNumber < MAX_WRITING_ATTEMPT_COUNT) {
      setBlockedAttempt({ text, violation, attemptNumber });
    } else {
      session.submitAnswer(exercise, text, violation);
    }
  }

  return { blockedAttempt, submitWriting };
}
