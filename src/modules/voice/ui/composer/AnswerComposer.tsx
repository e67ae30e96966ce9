import { useEffect, useEffectEvent } from 'react';

import { useAnswerComposer } from '../../data/use-answer-composer';
import type { ComposedAnswer } from '../../logic/composer-state';
import { MicrophonePanel } from './MicrophonePanel';
import { TextPanel } from './TextPanel';
import { TranscriptPanel } from './TranscriptPanel';

interface AnswerComposerProps {
  /** The answer is cleared when the promise resolves, and kept with an error when it rejects. */
  onSubmit: (answer: ComposedAnswer) => Promise<void>;
  onHint?: () => void;
  /** The learner is repeating a turn. */
  isRetry?: boolean;
  initialText?: string;
  /** Receives the unsent text, typed or transcribed. */
  onTextChange?: (text: string) => void;
  /** The composer is active during a recording, and while it holds text, a notice or an error. */
  onActiveChange?: (isActive: boolean) => void;
}

/** Takes an answer by voice or keyboard. It belongs in the footer of a `Screen`. */
export function AnswerComposer({
  onSubmit,
  onHint,
  isRetry = false,
  initialText = '',
  onTextChange,
  onActiveChange,
}: AnswerComposerProps) {
  const composer = useAnswerComposer(onSubmit, initialText);
  const { state, capture, voiceBlocker } = composer;
  const panelProps = { composer, onHint, isBusy: state.isSubmitting };
  // A lost connection must not remove the button from under a finger that is holding it.
  const isVoiceBlocked = voiceBlocker !== null && capture.phase === 'idle';

  const reportText = useEffectEvent((text: string) => onTextChange?.(text));
  useEffect(() => {
    reportText(state.text);
  }, [state.text]);

  const isActive = capture.phase !== 'idle' || Boolean(state.text || state.notice || state.error);
  useEffect(() => {
    onActiveChange?.(isActive);
  }, [isActive, onActiveChange]);

  if (state.view === 'transcript') return <TranscriptPanel {...panelProps} />;
  if (state.view === 'text' || isVoiceBlocked) return <TextPanel {...panelProps} />;
  return <MicrophonePanel {...panelProps} isRetry={isRetry} />;
}
