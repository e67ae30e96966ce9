import type { Services } from '@/services';

import { FakeAudioPlayer } from './fake-audio-player';
import { FakeAudioRecorder } from './fake-audio-recorder';
import { FakeClock } from './fake-clock';
import { FakeKeyValueStore } from './fake-key-value-store';
import { FakeNetworkMonitor } from './fake-network-monitor';
import { FakePushGateway } from './fake-push-gateway';
import { FakeTokenStore } from './fake-token-store';

/** Services for a test. The network is unreachable unless `overrides` supplies `fetch`. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiBaseUrl: 'https://api.caplamp.test',
    audioPlayer: new FakeAudioPlayer(),
    audioRecorder: new FakeAudioRecorder(),
    clock: new FakeClock(),
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    generateId: () => crypto.randomUUID(),
    networkMonitor: new FakeNetworkMonitor(),
    pushGateway: new FakePushGateway(),
    storage: new FakeKeyValueStore(),
    tokenStore: new FakeTokenStore(),
    ...overrides,
  };
}
