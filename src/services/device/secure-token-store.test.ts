import { secureTokenStore } from './secure-token-store';

const mockKeychain = new Map();

// Replaces only the native module, so that expo-secure-store still validates the key.
jest.mock('expo-modules-core', () => ({
  requireNativeModule: () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => mockKeychain.set(key, { value, options }),
    deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
  }),
}));

beforeEach(() => secureTokenStore.setToken('secret'));

it('returns the stored token', async () => {
  expect(await secureTokenStore.getToken()).toBe('secret');
});

it('returns null after deleteToken', async () => {
  await secureTokenStore.deleteToken();
  expect(await secureTokenStore.getToken()).toBeNull();
});

it('keeps the token out of iOS backups', () => {
  expect([...mockKeychain.values()]).toMatchObject([
    { options: { keychainAccessible: 'this-device-only' } },
  ]);
});
