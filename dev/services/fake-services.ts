import type { Services } from '@/services';

import { FakeKeyValueStore } from './fake-key-value-store';
import { FakeTokenStore } from './fake-token-store';

/** Services for a test. The network is unreachable unless `overrides` supplies `fetch`. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiBaseUrl: 'https://api.caplamp.test',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    generateId: () => crypto.randomUUID(),
    storage: new FakeKeyValueStore(),
    tokenStore: new FakeTokenStore(),
    ...overrides,
  };
}
