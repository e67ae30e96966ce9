import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { secureTokenStore } from './secure-token-store';

export function createDeviceServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl,
    fetch: fetch.bind(globalThis),
    generateId: randomUUID,
    storage: AsyncStorage,
    tokenStore: secureTokenStore,
  };
}
