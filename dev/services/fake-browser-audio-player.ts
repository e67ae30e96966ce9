import type { AudioPlayer, PlaybackOutcome, PlaybackRequest } from '@/services';
import { RATE_FACTORS, runWithAudioSession, speakText } from '@/services/device';

const SILENT_PLAYBACK_MS = 400;

/** Speaks with the browser's English voice, without files or effects. Headless, it is silent. */
export class FakeBrowserAudioPlayer implements AudioPlayer {
  constructor() {
    // The first call starts loading the voices and returns none.
    speechSynthesis.getVoices();
  }

  play({ text, rate }: PlaybackRequest, stopSignal: AbortSignal): Promise<PlaybackOutcome> {
    return runWithAudioSession<PlaybackOutcome>('playback', async (preemptSignal) => {
      const voices = speechSynthesis.getVoices();
      const voice = voices.find(({ lang }) => lang.startsWith('en'));
      if (voices.length > 0 && !voice) return 'no_english_voice';

      // Browsers refuse to speak before the first click on a page.
      if (voice && navigator.userActivation.hasBeenActive) {
        const signal = AbortSignal.any([stopSignal, preemptSignal]);
        await speakText(text, { voiceId: voice.voiceURI, rate: RATE_FACTORS[rate] }, signal);
      } else {
        await new Promise((resolve) => setTimeout(resolve, SILENT_PLAYBACK_MS));
      }
      return 'ended';
    }).catch(() => 'failed');
  }

  async clearCache() {}
}
