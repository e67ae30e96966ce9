import {
  compileNodeRules,
  createRolePlayState,
  getFinalTranscript,
  getPhase,
  planModelRequests,
  reduceRolePlay,
  type LearnerAnswer,
  type RolePlayAction,
} from '@caplamp/domain/roleplay';
import { useEffect, useRef, useState } from 'react';

import type { Scenario } from '@/lib/api';
import { useApiClient } from '@/lib/auth';
import { useCatalogue } from '@/lib/catalogue';
import { useUnobservedLocalValue } from '@/lib/learner';
import { useServices } from '@/services';

import { selectRolePlayContent, type RolePlayDraft } from '../logic/role-play-content';
import { requestFeedback, requestModelVerdict } from './model-requests';
import { useUnsentAnswer } from './use-unsent-answer';

/** Lets a new prompt render and scroll into view first. */
const RULE_COMPILATION_DELAY_MS = 600;

export type RolePlaySession = ReturnType<typeof useRolePlaySession>;

interface SessionOptions {
  isResumable?: (draft: RolePlayDraft) => boolean;
  /** An unscored session requests no feedback. */
  isScored?: boolean;
}

/**
 * Resumes the draft stored under `draftName` if `isResumable` accepts it, or starts `scenario`. The
 * returned `draft` changes only after it is stored, so the screen never shows progress that a
 * restart would lose.
 */
export function useRolePlaySession(
  draftName: string,
  scenario: Scenario,
  { isResumable = () => true, isScored = true }: SessionOptions = {},
) {
  const { clock, generateId } = useServices();
  const apiClient = useApiClient();
  const catalogue = useCatalogue();
  const [storedDraft, saveDraft] = useUnobservedLocalValue<RolePlayDraft>(draftName);
  const [draft, setDraft] = useState((): RolePlayDraft => {
    if (storedDraft && isResumable(storedDraft)) return storedDraft;
    return {
      content: selectRolePlayContent(catalogue, scenario),
      state: createRolePlayState({
        sessionId: generateId(),
        startedAt: clock.getNow().toISOString(),
        startNodeId: scenario.startNodeId,
      }),
    };
  });
  const unsentAnswer = useUnsentAnswer(draftName, draft.state);
  const [pendingTranscript, setPendingTranscript] = useState<string | null>(null);
  const [feedbackRequestCount, setFeedbackRequestCount] = useState(0);
  const latestState = useRef(draft.state);
  const lastAction = useRef(Promise.resolve());
  const isOpen = useRef(true);

  // A reply that arrives after the screen has closed must not overwrite a newer draft.
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  const { nodeId } = draft.state.currentTurn;
  useEffect(() => {
    const timer = setTimeout(
      () => compileNodeRules(draft.content, nodeId),
      RULE_COMPILATION_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [draft.content, nodeId]);

  async function applyAction(action: RolePlayAction): Promise<void> {
    if (!isOpen.current) return;
    const turnIndex = latestState.current.completedTurns.length;
    const state = reduceRolePlay(draft.content, latestState.current, action);
    await saveDraft({ ...draft, state });
    latestState.current = state;
    setDraft({ ...draft, state });
    if (action.type === 'submit_answer') setPendingTranscript(null);

    const completedTurn = state.completedTurns[turnIndex];
    if (!completedTurn) return;
    // The last turn unmounts the composer before it can report that its text is empty.
    unsentAnswer.saveText('');
    if (!isScored) return;
    const body = { nodeId: completedTurn.nodeId, transcript: getFinalTranscript(completedTurn) };
    setFeedbackRequestCount((count) => count + 1);
    requestFeedback(apiClient, body)
      .then((feedback) => feedback && dispatch({ type: 'receive_feedback', turnIndex, feedback }))
      // Without stored feedback, the answer key scores the turn.
      .catch(() => undefined)
      .finally(() => setFeedbackRequestCount((count) => count - 1));
  }

  /** Actions run one at a time, so background feedback cannot overwrite a newer answer. */
  function dispatch(action: RolePlayAction): Promise<void> {
    const result = lastAction.current.then(() => applyAction(action));
    lastAction.current = result.catch(() => undefined);
    return result;
  }

  async function submitAnswer(answer: LearnerAnswer): Promise<void> {
    if (getPhase(draft.content, draft.state) === 'error_recorded') {
      return dispatch({ type: 'practice_model_phrase', answer });
    }
    const requests = planModelRequests({ ...draft, transcript: answer.transcript });
    if (requests.safetyCheckBody || requests.intentMatchBody) {
      setPendingTranscript(answer.transcript);
    }
    try {
      const verdict = await requestModelVerdict(apiClient, requests);
      await dispatch({ type: 'submit_answer', answer, verdict });
    } catch (error) {
      setPendingTranscript(null);
      throw error;
    }
  }

  function deleteDraft(): Promise<void> {
    isOpen.current = false;
    return saveDraft(null);
  }

  const isFeedbackPending = feedbackRequestCount > 0;
  return {
    draft,
    unsentAnswer,
    pendingTranscript,
    isFeedbackPending,
    dispatch,
    submitAnswer,
    deleteDraft,
  };
}
