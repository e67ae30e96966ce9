import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useApiClient } from '@/lib/auth';
import { triggerHaptic, useServices, type RecordingProgress } from '@/services';

import { containsSpeech, type CaptureOutcome } from '../logic/capture';
import { transcribeRecording } from './transcribe-recording';
import { useIsScreenActive } from './use-is-screen-active';

const MIN_RECORDING_MS = 400;
/** People release the button during their last word, and on the radio that word is "over". */
const STOP_DELAY_MS = 300;

export type CapturePhase = 'idle' | 'recording' | 'transcribing';

export interface CaptureProgress {
  durationMs: number;
  levelsDb: readonly number[];
}

interface Attempt {
  /** Aborted once the microphone is off. */
  stopController: AbortController;
  progress: CaptureProgress;
}

const NO_PROGRESS: CaptureProgress = { durationMs: 0, levelsDb: [] };

/** Records one answer at a time and transcribes it. Each attempt calls `onEnd` once. */
export function useVoiceCapture(onEnd: (outcome: CaptureOutcome) => void) {
  const { audioRecorder } = useServices();
  const apiClient = useApiClient();
  const isScreenActive = useIsScreenActive();
  const attemptRef = useRef<Attempt | null>(null);
  const [phase, setPhase] = useState<CapturePhase>('idle');
  const [progress, setProgress] = useState(NO_PROGRESS);

  function endAttempt(outcome: CaptureOutcome): void {
    attemptRef.current?.stopController.abort();
    attemptRef.current = null;
    setPhase('idle');
    onEnd(outcome);
  }

  async function runAttempt(attempt: Attempt): Promise<CaptureOutcome> {
    function addProgress({ durationMs, levelDb }: RecordingProgress) {
      attempt.progress = { durationMs, levelsDb: [...attempt.progress.levelsDb, levelDb] };
      setProgress(attempt.progress);
    }

    const recording = await audioRecorder.record(attempt.stopController.signal, addProgress);
    attempt.stopController.abort();
    if (attemptRef.current !== attempt) return { kind: 'cancelled' };
    if (!recording) return { kind: 'interrupted' };
    if (!containsSpeech(attempt.progress.levelsDb)) return { kind: 'silent' };

    setPhase('transcribing');
    return transcribeRecording(apiClient, recording);
  }

  async function startRecording(): Promise<void> {
    if (attemptRef.current) return;
    const attempt = { stopController: new AbortController(), progress: NO_PROGRESS };
    attemptRef.current = attempt;
    setPhase('recording');
    setProgress(NO_PROGRESS);
    triggerHaptic('impact');

    const outcome = await runAttempt(attempt).catch(() => ({ kind: 'recording_failed' as const }));
    if (attemptRef.current === attempt) endAttempt(outcome);
  }

  function finishRecording(): void {
    const attempt = attemptRef.current;
    if (!attempt) return;
    if (attempt.progress.durationMs < MIN_RECORDING_MS) return endAttempt({ kind: 'too_short' });
    setPhase('transcribing');
    setTimeout(() => attempt.stopController.abort(), STOP_DELAY_MS);
  }

  const interruptRecording = useEffectEvent(() => {
    const isMicrophoneOn = attemptRef.current?.stopController.signal.aborted === false;
    if (isMicrophoneOn) endAttempt({ kind: 'interrupted' });
  });

  useEffect(() => {
    if (isScreenActive) return () => interruptRecording();
  }, [isScreenActive]);

  return {
    phase,
    progress,
    startRecording,
    finishRecording,
    cancelAttempt: () => endAttempt({ kind: 'cancelled' }),
  };
}
