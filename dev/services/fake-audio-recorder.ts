import { MAX_RECORDING_SECONDS } from '@caplamp/domain/common';

import type { AudioRecorder, MicrophonePermission, Recording, RecordingProgress } from '@/services';

const PROGRESS_INTERVAL_MS = 100;

/** Reports speech at `levelDb` for as long as timers advance. */
export class FakeAudioRecorder implements AudioRecorder {
  levelDb = -20;
  /** The learner's answer to the permission prompt. */
  promptResult: MicrophonePermission['status'] = 'granted';
  /** Ends the recording as a phone call does. */
  isInterrupted = false;
  isRecording = false;

  constructor(public permissionStatus: MicrophonePermission['status'] = 'granted') {}

  async getPermission(): Promise<MicrophonePermission> {
    return { status: this.permissionStatus, canAskAgain: this.permissionStatus !== 'denied' };
  }

  async requestPermission(): Promise<MicrophonePermission> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.promptResult;
    return this.getPermission();
  }

  async record(
    stopSignal: AbortSignal,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<Recording | null> {
    this.isRecording = true;
    let durationMs = 0;
    while (durationMs < MAX_RECORDING_SECONDS * 1000) {
      await new Promise((resolve) => setTimeout(resolve, PROGRESS_INTERVAL_MS));
      if (stopSignal.aborted || this.isInterrupted) break;
      durationMs += PROGRESS_INTERVAL_MS;
      onProgress({ durationMs, levelDb: this.levelDb });
    }
    this.isRecording = false;
    return this.isInterrupted ? null : { bytes: Uint8Array.of(1, 2, 3), durationMs };
  }
}
