export interface MicrophonePermission {
  status: 'granted' | 'denied' | 'undetermined';
  /** Android can prompt again after one refusal, and after a one-time grant has expired. */
  canAskAgain: boolean;
}

export interface RecordingProgress {
  durationMs: number;
  /** In dBFS, from -160 to 0. */
  levelDb: number;
}

export interface Recording {
  bytes: Uint8Array;
  durationMs: number;
}

export interface AudioRecorder {
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  /**
   * Records until `stopSignal` aborts or `MAX_RECORDING_SECONDS` pass. Returns null when a call,
   * backgrounding or playback interrupts it. The file is deleted before the promise settles.
   */
  record(
    stopSignal: AbortSignal,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<Recording | null>;
}
