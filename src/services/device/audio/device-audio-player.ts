import type { AudioPlayer, PlaybackOutcome, PlaybackRequest } from '../../audio-player';
import { clearAudioCache, evictCachedAudio, loadCachedAudio } from './audio-cache';
import { runWithAudioSession } from './audio-session';
import { findEnglishVoiceId, speakText } from './english-speech';
import { playSoundFile } from './sound-files';

export const RATE_FACTORS = { normal: 1, slow: 0.7 };

const RADIO_SOUNDS: Record<'squelchOpen' | 'squelchClose' | 'noise', number> = {
  squelchOpen: require('../../../../assets/sounds/squelch-open.wav'),
  squelchClose: require('../../../../assets/sounds/squelch-close.wav'),
  noise: require('../../../../assets/sounds/radio-noise.wav'),
};

/** An effect that fails must not silence the message. */
async function playEffect(source: number, signal: AbortSignal, loop = false): Promise<void> {
  await playSoundFile(source, signal, { loop }).catch(() => undefined);
}

async function playWithEffects(
  { hasSquelch, hasNoise }: PlaybackRequest,
  signal: AbortSignal,
  playMessage: () => Promise<void>,
): Promise<void> {
  if (hasSquelch) await playEffect(RADIO_SOUNDS.squelchOpen, signal);
  if (signal.aborted) return;

  const noiseController = new AbortController();
  const noisePlayback = hasNoise && playEffect(RADIO_SOUNDS.noise, noiseController.signal, true);
  try {
    await playMessage();
  } finally {
    noiseController.abort();
    await noisePlayback;
  }
  if (hasSquelch) await playEffect(RADIO_SOUNDS.squelchClose, signal);
}

async function playRequest(
  request: PlaybackRequest,
  signal: AbortSignal,
): Promise<PlaybackOutcome> {
  const { text, audioUrl } = request;
  const rate = RATE_FACTORS[request.rate];

  if (audioUrl) {
    try {
      const uri = await loadCachedAudio(audioUrl, signal);
      await playWithEffects(request, signal, () => playSoundFile({ uri }, signal, { rate }));
      return 'ended';
    } catch {
      // The file is unreachable or corrupt, so the text is spoken instead.
      await evictCachedAudio(audioUrl);
    }
  }
  if (signal.aborted) return 'ended';

  const voiceId = await findEnglishVoiceId();
  if (!voiceId) return 'no_english_voice';
  await playWithEffects(request, signal, () => speakText(text, { voiceId, rate }, signal));
  return 'ended';
}

export const deviceAudioPlayer: AudioPlayer = {
  play: (request, stopSignal) =>
    runWithAudioSession('playback', (preemptSignal) =>
      playRequest(request, AbortSignal.any([stopSignal, preemptSignal])),
    ).catch(() => 'failed'),
  clearCache: clearAudioCache,
};
