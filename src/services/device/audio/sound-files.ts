import { createAudioPlayer, type AudioSource } from 'expo-audio';

/** Resolves at the end of `source` or when `signal` aborts. A loop ends only by `signal`. */
export async function playSoundFile(
  source: AudioSource,
  signal: AbortSignal,
  { rate = 1, loop = false } = {},
): Promise<void> {
  if (signal.aborted) return;
  // Otherwise iOS deactivates the session 100 ms after the end, under the next speech or recording.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (error) reject(new Error(`Playback failed: ${error}`));
        else if (didJustFinish && !loop) resolve();
      });
      player.loop = loop;
      player.setPlaybackRate(rate);
      player.play();
    });
  } finally {
    player.pause();
    // `remove` unregisters the player, which Android's `release` does not.
    player.remove();
    player.release();
  }
}
