import type { AudioPlayer, PlaybackOutcome, PlaybackRequest } from '@/services';

/** Plays until it is stopped, replaced, or a test calls `finishPlayback`. */
export class FakeAudioPlayer implements AudioPlayer {
  readonly requests: PlaybackRequest[] = [];
  private resolvePlayback: ((outcome: PlaybackOutcome) => void) | null = null;

  get isPlaying(): boolean {
    return this.resolvePlayback !== null;
  }

  play(request: PlaybackRequest, stopSignal: AbortSignal): Promise<PlaybackOutcome> {
    this.finishPlayback();
    this.requests.push(request);
    return new Promise((resolve) => {
      this.resolvePlayback = resolve;
      stopSignal.addEventListener('abort', () => {
        if (this.resolvePlayback === resolve) this.finishPlayback();
      });
    });
  }

  finishPlayback(outcome: PlaybackOutcome = 'ended'): void {
    this.resolvePlayback?.(outcome);
    this.resolvePlayback = null;
  }

  async clearCache() {}
}
