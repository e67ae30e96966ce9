export { getConfiguredApiBaseUrl } from './api-base-url';
export { createDeviceServices } from './device-services';
export { runWithAudioSession } from './audio/audio-session';
export { RATE_FACTORS } from './audio/device-audio-player';
export { createDeviceAudioRecorder } from './audio/device-audio-recorder';
export { speakText } from './audio/english-speech';
export type { RecorderBackend } from './audio/recorder-backend';
