// The part of expo-audio that the audio adapters use, after its iOS and Android sources.
import type { AudioMode, AudioSource, AudioStatus } from 'expo-audio';

import { bytesByUri } from './fake-expo-file-system';

export const RECORDED_BYTES = Uint8Array.of(7, 8, 9);
export const audioState: {
  mode: Partial<AudioMode>;
  players: FakePlayer[];
  recorders: FakeRecorder[];
} = { mode: {}, players: [], recorders: [] };

export const RecordingPresets = {
  HIGH_QUALITY: {
    extension: '.m4a',
    ios: { outputFormat: 'aac ' },
    android: { outputFormat: 'mpeg4' },
  },
};

/** Replaces the mode, as the native modules do. */
export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  audioState.mode = mode;
}

type StatusListener = (status: Partial<AudioStatus>) => void;

class FakePlayer {
  isPlaying = false;
  isReleased = false;
  rate = 1;
  emitStatus: StatusListener = () => {};

  constructor(readonly source: AudioSource) {}

  addListener(_eventName: string, listener: StatusListener) {
    this.emitStatus = listener;
  }

  setPlaybackRate(rate: number) {
    this.rate = rate;
  }

  play() {
    this.isPlaying = true;
  }

  pause() {
    this.isPlaying = false;
  }

  remove() {}

  release() {
    this.isReleased = true;
  }
}

export function createAudioPlayer(source: AudioSource): FakePlayer {
  const player = new FakePlayer(source);
  audioState.players.push(player);
  return player;
}

export const PREPARE_DURATION_MS = 200;

class FakeRecorder {
  uri = '';
  isRecording = false;
  isReleased = false;
  private startTime = 0;

  constructor({ outputFormat }: { outputFormat?: string }) {
    if (!outputFormat) throw new Error("options lacks the platform's outputFormat");
    if (audioState.recorders.some(({ isReleased }) => !isReleased)) {
      throw new Error('Another recorder holds the microphone');
    }
    audioState.recorders.push(this);
  }

  async prepareToRecordAsync() {
    this.uri = `/cache/Audio/recording-${audioState.recorders.length}.m4a`;
    bytesByUri.set(this.uri, new Uint8Array());
    await new Promise((resolve) => setTimeout(resolve, PREPARE_DURATION_MS));
  }

  record() {
    if (!audioState.mode.allowsRecording) throw new Error('allowsRecording is not set');
    this.isRecording = true;
    this.startTime = Date.now();
  }

  getStatus() {
    return {
      isRecording: this.isRecording,
      durationMillis: Date.now() - this.startTime,
      metering: -18,
    };
  }

  async stop() {
    this.isRecording = false;
    bytesByUri.set(this.uri, RECORDED_BYTES);
  }

  release() {
    this.isRecording = false;
    this.isReleased = true;
  }
}

export const AudioModule = { AudioRecorder: FakeRecorder };
