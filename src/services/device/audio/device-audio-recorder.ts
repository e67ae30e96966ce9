import { MAX_RECORDING_SECONDS } from '@caplamp/domain/common';
import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder as ExpoRecorder,
  type RecordingOptions,
} from 'expo-audio';

import type { AudioRecorder, RecordingProgress } from '../../audio-recorder';
import { runWithAudioSession } from './audio-session';
import type { RecorderBackend } from './recorder-backend';

const POLL_INTERVAL_MS = 80;
const SILENCE_LEVEL_DB = -160;

/** Speech recognizers work at 16 kHz mono. A minute is about 240 KB, which a weak signal can send. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

/** Returns the recorded duration when `signal` aborts, the limit is near or `recorder` halts. */
function monitorRecorder(
  recorder: ExpoRecorder,
  signal: AbortSignal,
  onProgress: (progress: RecordingProgress) => void,
): Promise<number> {
  return new Promise((resolve) => {
    let durationMs = 0;

    function stopMonitoring() {
      clearInterval(timer);
      resolve(durationMs);
    }

    // A call pauses the recorder without an event, so only its status shows the interruption.
    const timer = setInterval(() => {
      const { isRecording, durationMillis, metering = SILENCE_LEVEL_DB } = recorder.getStatus();
      if (!isRecording) return stopMonitoring();
      durationMs = Math.round(durationMillis);
      onProgress({ durationMs, levelDb: metering });
      if (durationMs + POLL_INTERVAL_MS > MAX_RECORDING_SECONDS * 1000) stopMonitoring();
    }, POLL_INTERVAL_MS);

    if (signal.aborted) stopMonitoring();
    else signal.addEventListener('abort', stopMonitoring);
  });
}

export function createDeviceAudioRecorder(backend: RecorderBackend): AudioRecorder {
  return {
    getPermission: getRecordingPermissionsAsync,
    requestPermission: requestRecordingPermissionsAsync,

    record: (stopSignal, onProgress) =>
      runWithAudioSession('recording', async (preemptSignal) => {
        const recorder = backend.createRecorder(RECORDING_OPTIONS);
        try {
          await recorder.prepareToRecordAsync();
          recorder.record();
          const signal = AbortSignal.any([stopSignal, preemptSignal]);
          const durationMs = await monitorRecorder(recorder, signal, onProgress);
          const isInterrupted = preemptSignal.aborted || !recorder.isRecording;
          await recorder.stop();
          if (isInterrupted || !recorder.uri) return null;
          return { bytes: await backend.readFile(recorder.uri), durationMs };
        } finally {
          backend.disposeRecorder(recorder);
        }
      }),
  };
}
