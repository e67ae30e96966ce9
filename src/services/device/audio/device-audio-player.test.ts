import * as Speech from 'expo-speech';

import { deviceAudioPlayer } from './device-audio-player';
import { audioState } from './testing/fake-expo-audio';
import { bytesByUri, File } from './testing/fake-expo-file-system';

jest.mock('expo-audio', () => jest.requireActual('./testing/fake-expo-audio'));
jest.mock('expo-file-system', () => jest.requireActual('./testing/fake-expo-file-system'));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async (_algorithm, text) => encodeURIComponent(text),
}));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('../../../../assets/sounds/squelch-open.wav', () => 'squelch-open');
jest.mock('../../../../assets/sounds/squelch-close.wav', () => 'squelch-close');
jest.mock('../../../../assets/sounds/radio-noise.wav', () => 'noise');
jest.useFakeTimers();

const AUDIO_URL = 'https://audio.caplamp.test/haul-truck.mp3';
const REQUEST = {
  text: 'haul truck',
  audioUrl: null,
  rate: 'normal',
  hasSquelch: false,
  hasNoise: false,
};
const SPANISH_VOICE = { identifier: 'es-us-x-sfb-local', language: 'es-US' };
const ENGLISH_VOICE = { identifier: 'en-gb-x-gba-local', language: 'en-GB' };

const downloadFile = jest.spyOn(File, 'downloadFileAsync');
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getSpeechOptions = () => Speech.speak.mock.lastCall[1];
const getActivePlayers = () => audioState.players.filter(({ isPlaying }) => isPlaying);

let controller;

beforeEach(() => {
  controller = new AbortController();
  Speech.getAvailableVoicesAsync.mockResolvedValue([SPANISH_VOICE, ENGLISH_VOICE]);
});

afterEach(async () => {
  await stopPlayback();
  bytesByUri.clear();
  jest.clearAllMocks();
});

async function startPlayback(overrides = {}) {
  const outcome = deviceAudioPlayer.play({ ...REQUEST, ...overrides }, controller.signal);
  await flushPromises();
  return { outcome };
}

async function stopPlayback() {
  controller.abort();
  await flushPromises();
}

async function emitPlayerStatus(status) {
  audioState.players.at(-1).emitStatus(status);
  await flushPromises();
}

describe('speech', () => {
  it('uses an English voice on a Spanish phone', async () => {
    await startPlayback();
    expect(Speech.speak.mock.lastCall).toMatchObject([
      'haul truck',
      { language: 'en', voice: ENGLISH_VOICE.identifier },
    ]);
  });

  it('stays silent without an English voice', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([SPANISH_VOICE]);
    const { outcome } = await startPlayback();
    expect(await outcome).toBe('no_english_voice');
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  it.each([
    'en-us-x-tpf-network',
    'com.apple.speech.synthesis.voice.Bells',
    'com.apple.eloquence.en-US.Grandpa',
  ])('prefers any other English voice to %s', async (identifier) => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([
      { identifier, language: 'en-US' },
      ENGLISH_VOICE,
    ]);
    await startPlayback();
    expect(getSpeechOptions().voice).toBe(ENGLISH_VOICE.identifier);
  });

  it('slows down at the slow rate', async () => {
    await startPlayback({ rate: 'slow' });
    expect(getSpeechOptions().rate).toBe(0.7);
  });

  it('reports an error of the speech engine', async () => {
    const { outcome } = await startPlayback();
    getSpeechOptions().onError(new Error('Voice data is missing'));
    expect(await outcome).toBe('failed');
  });

  it('stops one utterance before it starts the next', async () => {
    await startPlayback();
    await startPlayback({ text: 'grader' });
    expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
      Speech.speak.mock.invocationCallOrder[1],
    );
  });

  it('says nothing when it is stopped while the voices load', async () => {
    await Promise.all([startPlayback(), stopPlayback()]);
    expect(Speech.speak).not.toHaveBeenCalled();
  });
});

describe('audioUrl', () => {
  it('is played from the cache at the requested rate', async () => {
    await startPlayback({ audioUrl: AUDIO_URL, rate: 'slow' });
    const [cachedUri] = bytesByUri.keys();
    expect(getActivePlayers()).toMatchObject([{ source: { uri: cachedUri }, rate: 0.7 }]);
  });

  it('is downloaded once', async () => {
    await startPlayback({ audioUrl: AUDIO_URL });
    await startPlayback({ audioUrl: AUDIO_URL });
    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  it('falls back to speech when the download fails', async () => {
    downloadFile.mockRejectedValueOnce(new Error('Network request failed'));
    await startPlayback({ audioUrl: AUDIO_URL });
    expect(Speech.speak).toHaveBeenCalledTimes(1);
  });

  it('is downloaded again after a partial download', async () => {
    downloadFile.mockImplementationOnce(async (_url, directory) => {
      bytesByUri.set(`${directory.uri}/haul-truck.mp3`, new Uint8Array());
      throw new Error('Connection reset');
    });
    await startPlayback({ audioUrl: AUDIO_URL });
    await startPlayback({ audioUrl: AUDIO_URL });
    expect(downloadFile).toHaveBeenCalledTimes(2);
  });

  it('is evicted when it cannot be decoded', async () => {
    await startPlayback({ audioUrl: AUDIO_URL });
    await emitPlayerStatus({ error: 'Source error' });
    expect(bytesByUri.size).toBe(0);
  });

  it('is deleted by clearCache', async () => {
    await startPlayback({ audioUrl: AUDIO_URL });
    await deviceAudioPlayer.clearCache();
    expect(bytesByUri.size).toBe(0);
  });
});

describe('radio effects', () => {
  beforeEach(() => startPlayback({ hasSquelch: true, hasNoise: true }));

  it('open with the squelch, before the message', () => {
    expect(getActivePlayers()).toMatchObject([{ source: 'squelch-open' }]);
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  it('loop the noise during the message', async () => {
    await emitPlayerStatus({ didJustFinish: true });
    expect(getActivePlayers()).toMatchObject([{ source: 'noise', loop: true }]);
  });

  it('close with the squelch', async () => {
    await emitPlayerStatus({ didJustFinish: true });
    getSpeechOptions().onDone();
    await flushPromises();
    expect(getActivePlayers()).toMatchObject([{ source: 'squelch-close' }]);
  });

  it('do not silence the message when they fail', async () => {
    await emitPlayerStatus({ error: 'Source error' });
    expect(Speech.speak).toHaveBeenCalledTimes(1);
  });

  it('release every player when stopped', async () => {
    await emitPlayerStatus({ didJustFinish: true });
    await stopPlayback();
    expect(audioState.players.filter(({ isReleased }) => !isReleased)).toEqual([]);
  });
});
