import { setAudioModeAsync, type AudioMode } from 'expo-audio';

/** Complete, because `setAudioModeAsync` resets every field that a call omits. */
const AUDIO_MODE: Omit<AudioMode, 'allowsRecording'> = {
  playsInSilentMode: true,
  shouldRouteThroughEarpiece: false,
  shouldPlayInBackground: false,
  allowsBackgroundRecording: false,
  interruptionMode: 'doNotMix',
};

let currentController = new AbortController();
let currentTask: Promise<unknown> = Promise.resolve();

/**
 * Gives `runTask` sole use of the speaker and microphone. The next call aborts `preemptSignal` and
 * waits until `runTask` has released them.
 */
export function runWithAudioSession<Result>(
  usage: 'playback' | 'recording',
  runTask: (preemptSignal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  currentController.abort();
  currentController = new AbortController();
  const { signal } = currentController;

  const task = currentTask.then(async () => {
    await setAudioModeAsync({ ...AUDIO_MODE, allowsRecording: usage === 'recording' });
    return runTask(signal);
  });
  currentTask = task.catch(() => undefined);
  return task;
}
