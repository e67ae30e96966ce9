import { findTextLengthError, MAX_FREE_TEXT_LENGTH } from '@caplamp/domain/common';
import { useReducer, useRef } from 'react';

import { useIsOnline } from '@/lib/query';
import { triggerHaptic } from '@/services';

import {
  composeAnswer,
  createComposerState,
  reduceComposer,
  type ComposedAnswer,
} from '../logic/composer-state';
import { useMicrophonePermission } from './use-microphone-permission';
import { useVoiceCapture } from './use-voice-capture';

/** Why the microphone cannot be offered. */
export type VoiceBlocker = 'microphone_denied' | 'offline';

export function useAnswerComposer(
  onSubmit: (answer: ComposedAnswer) => Promise<void>,
  initialText: string,
) {
  const [state, dispatch] = useReducer(reduceComposer, initialText, createComposerState);
  const permission = useMicrophonePermission();
  const isOnline = useIsOnline();
  // A second tap can arrive before the render that disables Send.
  const isSubmittingRef = useRef(false);

  const capture = useVoiceCapture((outcome) => {
    const isFailure = outcome.kind !== 'transcribed' && outcome.kind !== 'cancelled';
    triggerHaptic(isFailure ? 'warning' : 'selection');
    dispatch({ type: 'capture_ended', outcome });
  });

  function findVoiceBlocker(): VoiceBlocker | null {
    if (permission.status === 'denied') return 'microphone_denied';
    return isOnline ? null : 'offline';
  }

  async function startRecording(): Promise<void> {
    if (permission.status === 'granted') {
      dispatch({ type: 'capture_started' });
      return capture.startRecording();
    }
    // The system's prompt takes the finger off the button, so this press records nothing.
    const status = await permission.requestPermission();
    if (status === 'granted') dispatch({ type: 'permission_granted' });
  }

  async function submitAnswer(): Promise<void> {
    if (isSubmittingRef.current) return;
    const answer = composeAnswer(state);
    const lengthError = findTextLengthError(answer.transcript, MAX_FREE_TEXT_LENGTH);
    if (lengthError) return dispatch({ type: 'submit_failed', error: lengthError });

    isSubmittingRef.current = true;
    dispatch({ type: 'submit_started' });
    try {
      await onSubmit(answer);
      dispatch({ type: 'submit_succeeded' });
    } catch {
      dispatch({ type: 'submit_failed', error: 'save_failed' });
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return {
    state,
    dispatch,
    capture,
    permission,
    voiceBlocker: findVoiceBlocker(),
    startRecording,
    submitAnswer,
  };
}

export type Composer = ReturnType<typeof useAnswerComposer>;
