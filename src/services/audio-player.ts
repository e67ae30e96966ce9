export type PlaybackRate = 'normal' | 'slow';
export type PlaybackFailure = 'no_english_voice' | 'failed';
export type PlaybackOutcome = 'ended' | PlaybackFailure;

export interface PlaybackRequest {
  /** English. It is spoken when there is no `audioUrl`, or its file cannot be played. */
  text: string;
  audioUrl: string | null;
  rate: PlaybackRate;
  hasSquelch: boolean;
  hasNoise: boolean;
}

export interface AudioPlayer {
  /** Ends early when `stopSignal` aborts, or another playback or a recording starts. Never rejects. */
  play(request: PlaybackRequest, stopSignal: AbortSignal): Promise<PlaybackOutcome>;
  /** Deletes the files downloaded from `audioUrl`s. */
  clearCache(): Promise<void>;
}
