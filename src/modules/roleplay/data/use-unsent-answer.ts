import type { RolePlayState } from '@caplamp/domain/roleplay';

import { useUnobservedLocalValue } from '@/lib/learner';

interface UnsentAnswer {
  /** Identifies the attempt, so that text which was sent just before a crash is not restored. */
  attemptKey: string;
  text: string;
}

/** Stored apart from the draft `draftName`, so that a keystroke does not rewrite the scenario. */
export function useUnsentAnswer(draftName: string, { currentTurn }: RolePlayState) {
  const [storedAnswer, saveAnswer] = useUnobservedLocalValue<UnsentAnswer>(
    `unsent-answer:${draftName}`,
  );
  const attemptKey = `${currentTurn.nodeId}:${currentTurn.attempts.length}`;

  function saveText(text: string): void {
    // After a failed write the text is still in its box, and Send reports the storage error.
    saveAnswer(text === '' ? null : { attemptKey, text }).catch(() => undefined);
  }

  return { text: storedAnswer?.attemptKey === attemptKey ? storedAnswer.text : '', saveText };
}
