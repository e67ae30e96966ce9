import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { runWithAudioSession } from './audio-session';
import { createDeviceAudioRecorder } from './device-audio-recorder';
import { nativeRecorderBackend } from './recorder-backend';
import {
  AudioModule,
  audioState,
  PREPARE_DURATION_MS,
  RECORDED_BYTES,
} from './testing/fake-expo-audio';
import { bytesByUri, File } from './testing/fake-expo-file-system';

jest.mock('expo-audio', () => jest.requireActual('./testing/fake-expo-audio'));
jest.mock('expo-file-system', () => jest.requireActual('./testing/fake-expo-file-system'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.useFakeTimers();

const audioRecorder = createDeviceAudioRecorder(nativeRecorderBackend);

afterEach(() => jest.restoreAllMocks());

/** Requests the stop `holdDurationMs` after the start. */
function startRecording(holdDurationMs, onProgress = () => {}) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), holdDurationMs);
  return audioRecorder.record(controller.signal, onProgress);
}

async function recordAudio(holdDurationMs = 3000, onProgress) {
  const [recording] = await Promise.all([
    startRecording(holdDurationMs, onProgress),
    jest.runAllTimersAsync(),
  ]);
  return recording;
}

function recordDuringCall() {
  setTimeout(() => (audioState.recorders.at(-1).isRecording = false), 1000);
  return recordAudio();
}

async function recordWithFailure(prototype, methodName) {
  jest.spyOn(prototype, methodName).mockImplementation(() => {
    throw new Error(`${methodName} failed`);
  });
  await expect(recordAudio()).rejects.toThrow(`${methodName} failed`);
}

it('returns the bytes and duration of the recording', async () => {
  expect(await recordAudio(PREPARE_DURATION_MS + 2010)).toEqual({
    bytes: RECORDED_BYTES,
    durationMs: 2000,
  });
});

it('reports the level while it records', async () => {
  const onProgress = jest.fn();
  await recordAudio(1000, onProgress);
  expect(onProgress).toHaveBeenCalledWith({ durationMs: 400, levelDb: -18 });
});

it('keeps the screen awake only while it records', async () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation((tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation((tag) => activeTags.delete(tag));
  let tagCountWhileRecording;

  await recordAudio(1000, () => (tagCountWhileRecording = activeTags.size));

  expect(tagCountWhileRecording).toBe(1);
  expect(activeTags.size).toBe(0);
});

it('stops at 60 s', async () => {
  expect((await recordAudio(90_000)).durationMs).toBe(60_000);
});

it('returns null when a call pauses the recorder', async () => {
  expect(await recordDuringCall()).toBeNull();
});

it('returns null when playback takes the audio session', async () => {
  setTimeout(() => runWithAudioSession('playback', async () => {}), 1000);
  expect(await recordAudio()).toBeNull();
});

it('records while the recorder of an 80 ms hold is still preparing', async () => {
  void startRecording(80);
  await jest.advanceTimersByTimeAsync(100);
  expect((await recordAudio()).bytes).toEqual(RECORDED_BYTES);
});

it('deletes the recording that a killed process left', async () => {
  bytesByUri.set('/cache/Audio/recording-orphan.m4a', RECORDED_BYTES);
  await recordAudio();
  expect(bytesByUri.size).toBe(0);
});

describe.each([
  ['finished', () => recordAudio()],
  ['was released before the recorder was ready', () => recordAudio(80)],
  ['reached 60 s', () => recordAudio(90_000)],
  ['was interrupted', recordDuringCall],
  ['failed to start', () => recordWithFailure(AudioModule.AudioRecorder.prototype, 'record')],
  ['failed to stop', () => recordWithFailure(AudioModule.AudioRecorder.prototype, 'stop')],
  ['could not be read', () => recordWithFailure(File.prototype, 'bytes')],
])('after a recording that %s', (_description, runRecording) => {
  beforeEach(async () => {
    await runRecording();
  });

  it('leaves no file', () => {
    expect(bytesByUri.size).toBe(0);
  });

  it('has released the microphone', () => {
    expect(audioState.recorders.at(-1).isReleased).toBe(true);
  });

  it('plays through the loudspeaker, also with the silent switch on', async () => {
    expect(await runWithAudioSession('playback', async () => audioState.mode)).toMatchObject({
      allowsRecording: false,
      playsInSilentMode: true,
      shouldRouteThroughEarpiece: false,
    });
  });
});
