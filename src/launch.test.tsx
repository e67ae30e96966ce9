import * as SplashScreen from 'expo-splash-screen';

import { FakeTokenStore } from '@dev/services/fake-token-store';
import { renderApp } from '@dev/testing/render-app';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('keeps the splash screen while the keychain is being read', async () => {
  const tokenStore = new FakeTokenStore();
  jest.spyOn(tokenStore, 'getToken').mockReturnValue(new Promise(() => {}));

  await renderApp({ services: { tokenStore } });

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it.each([
  { url: '/', isSignedIn: true },
  { url: '/', isSignedIn: false },
  { url: '/settings', isSignedIn: false },
  { url: '/unknown', isSignedIn: true },
])('hides the splash screen after a launch with %j', async (options) => {
  await renderApp(options);

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('hides the splash screen when the first download cannot start', async () => {
  const app = await renderApp({ isOnline: false });
  await app.services.storage.removeItem('catalogue:cursor');
  jest.clearAllMocks();

  await app.restart();

  expect(SplashScreen.hide).toHaveBeenCalled();
});
