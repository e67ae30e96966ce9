import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { PushGateway } from '../push-gateway';
import type { Services } from '../services';
import { deviceAudioPlayer } from './audio/device-audio-player';
import { createDeviceAudioRecorder } from './audio/device-audio-recorder';
import { nativeRecorderBackend } from './audio/recorder-backend';
import { deviceClock } from './device-clock';
import { createDeviceNetworkMonitor } from './device-network-monitor';
import { secureTokenStore } from './secure-token-store';

/** The entry point creates `pushGateway`, because importing expo-notifications has side effects. */
export function createDeviceServices(apiBaseUrl: string, pushGateway: PushGateway): Services {
  return {
    apiBaseUrl,
    audioPlayer: deviceAudioPlayer,
    audioRecorder: createDeviceAudioRecorder(nativeRecorderBackend),
    clock: deviceClock,
    fetch: fetch.bind(globalThis),
    generateId: randomUUID,
    networkMonitor: createDeviceNetworkMonitor(),
    pushGateway,
    storage: AsyncStorage,
    tokenStore: secureTokenStore,
  };
}
