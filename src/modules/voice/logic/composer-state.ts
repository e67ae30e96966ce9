import type { TextLengthError } from '@caplamp/domain/common';

import type { CaptureFailure, CaptureOutcome, SpokenAnswer } from './capture';

export interface ComposedAnswer extends SpokenAnswer {
  edited: boolean;
}

export type SubmitError = TextLengthError | 'save_failed';
export type ComposerNotice = CaptureFailure | 'microphone_ready';

export interface ComposerState {
  /** Nothing leads from `text` back to `transcript`, so a transcript is edited at most once. */
  view: 'microphone' | 'transcript' | 'text';
  text: string;
  /** The recording that `text` came from. */
  spokenAnswer: SpokenAnswer | null;
  notice: ComposerNotice | null;
  error: SubmitError | null;
  isSubmitting: boolean;
}

export type ComposerEvent =
  | { type: 'keyboard_selected' | 'microphone_selected' | 'permission_granted' }
  | { type: 'capture_started' | 'submit_started' | 'submit_succeeded' }
  | { type: 'capture_ended'; outcome: CaptureOutcome }
  | { type: 'text_changed'; text: string }
  | { type: 'submit_failed'; error: SubmitError };

const INITIAL_COMPOSER_STATE: ComposerState = {
  view: 'microphone',
  text: '',
  spokenAnswer: null,
  notice: null,
  error: null,
  isSubmitting: false,
};

export function createComposerState(text: string): ComposerState {
  return text === '' ? INITIAL_COMPOSER_STATE : { ...INITIAL_COMPOSER_STATE, view: 'text', text };
}

function applyCaptureOutcome(state: ComposerState, outcome: CaptureOutcome): ComposerState {
  switch (outcome.kind) {
    case 'transcribed':
      return { ...state, view: 'transcript', text: outcome.transcript, spokenAnswer: outcome };
    case 'recording_failed':
    case 'transcription_failed':
      return { ...state, view: 'text', notice: outcome.kind };
    case 'cancelled':
      return state;
    default:
      return { ...state, notice: outcome.kind };
  }
}

export function reduceComposer(state: ComposerState, event: ComposerEvent): ComposerState {
  switch (event.type) {
    case 'keyboard_selected':
      return { ...state, view: 'text', notice: null };
    case 'microphone_selected':
      // Typed text is kept for a return to the keyboard. A transcript is discarded.
      return { ...INITIAL_COMPOSER_STATE, text: state.spokenAnswer ? '' : state.text };
    case 'permission_granted':
      return { ...state, notice: 'microphone_ready' };
    case 'capture_started':
      return { ...state, notice: null };
    case 'capture_ended':
      return applyCaptureOutcome(state, event.outcome);
    case 'text_changed':
      // Setting `view` keeps the text box when the network returns in mid-sentence.
      return { ...state, view: 'text', text: event.text, error: null };
    case 'submit_started':
      return { ...state, isSubmitting: true, error: null };
    case 'submit_failed':
      return { ...state, isSubmitting: false, error: event.error };
    case 'submit_succeeded':
      return { ...INITIAL_COMPOSER_STATE, view: state.spokenAnswer ? 'microphone' : 'text' };
  }
}

export function composeAnswer({ text, spokenAnswer }: ComposerState): ComposedAnswer {
  const transcript = text.trim();
  return {
    transcript,
    audioDurationMs: spokenAnswer?.audioDurationMs ?? 0,
    edited: spokenAnswer !== null && spokenAnswer.transcript !== transcript,
  };
}
