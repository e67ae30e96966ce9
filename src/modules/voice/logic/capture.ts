/** Quiet rooms measure below this, and speech at arm's length above it. */
const SPEECH_THRESHOLD_DB = -45;
/** One loud sample can be the thumb on the button. */
const MIN_SPEECH_SAMPLE_COUNT = 2;
const METER_RANGE_DB = { min: -55, max: -12 };

export interface SpokenAnswer {
  transcript: string;
  audioDurationMs: number;
}

export type CaptureFailure =
  'too_short' | 'silent' | 'interrupted' | 'recording_failed' | 'transcription_failed';

export type CaptureOutcome =
  ({ kind: 'transcribed' } & SpokenAnswer) | { kind: 'cancelled' } | { kind: CaptureFailure };

export function containsSpeech(levelsDb: readonly number[]): boolean {
  const speechSamples = levelsDb.filter((levelDb) => levelDb > SPEECH_THRESHOLD_DB);
  return speechSamples.length >= MIN_SPEECH_SAMPLE_COUNT;
}

/** Maps `levelDb` to the meter's scale of 0 to 1. */
export function normalizeLevel(levelDb: number): number {
  const { min, max } = METER_RANGE_DB;
  return Math.min(1, Math.max(0, (levelDb - min) / (max - min)));
}

/** Formats as `m:ss`. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
