// The part of expo-audio that the audio adapters use, after its iOS and Android sources.
import { bytesByUri } from './fake-expo-file-system';

export const RECORDED_BYTES = Uint8Array.of(7, 8, 9);
export const audioState = { mode: {}, players: [], recorders: [] };

export const RecordingPresets = {
  HIGH_QUALITY: {
    extension: '.m4a',
    ios: { outputFormat: 'aac ' },
    android: { outputFormat: 'mpeg4' },
  },
};

/** Replaces the mode, as the native modules do. */
export async function setAudioModeAsync(mode) {
  audioState.mode = mode;
}

export function createAudioPlayer(source) {
  const player = {
    source,
    isPlaying: false,
    isReleased: false,
    addListener: (_eventName, listener) => (player.emitStatus = listener),
    setPlaybackRate: (rate) => (player.rate = rate),
    play: () => (player.isPlaying = true),
    pause: () => (player.isPlaying = false),
    remove: () => {},
    release: () => (player.isReleased = true),
  };
  audioState.players.push(player);
  return player;
}

export const PREPARE_DURATION_MS = 200;

class AudioRecorder {
  uri = '';
  isRecording = false;
  isReleased = false;

  constructor({ outputFormat }) {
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

export const AudioModule = { AudioRecorder };
