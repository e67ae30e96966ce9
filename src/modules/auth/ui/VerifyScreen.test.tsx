import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TEST_ACCOUNT } from '@dev/testing/fake-api-server';
import { addAuthRoutes, ISSUED_TOKEN, VALID_LINK_TOKEN } from '@dev/testing/fake-auth-routes';
import { advanceTimers, renderApp } from '@dev/testing/render-app';
import { pressControl } from '@dev/testing/user-actions';

const LINK_URL = `/verify?token=${VALID_LINK_TOKEN}`;
const OTHER_ACCOUNT = { ...TEST_ACCOUNT, id: 'other-user', email: 'luis@caplamp.test' };

async function openLink() {
  act(() => router.navigate(LINK_URL));
  await advanceTimers();
}

describe('while signed out', () => {
  const options = { isSignedIn: false, configureServer: addAuthRoutes };

  it('signs in when the link launches the app', async () => {
    const app = await renderApp({ ...options, url: LINK_URL });

    expect(app.getPathname()).toBe('/today');
  });

  it('signs in from Welcome and leaves no history', async () => {
    const app = await renderApp(options);

    await openLink();

    expect(app.getPathname()).toBe('/today');
    expect(router.canGoBack()).toBe(false);
  });

  it('explains a used link and continues to Welcome', async () => {
    const app = await renderApp({ ...options, url: '/verify?token=used' });
    expect(screen.getByText('This link no longer works')).toBeOnTheScreen();

    await pressControl('Continue');

    expect(app.getPathname()).toBe('/welcome');
  });

  it('retries after the server was unreachable', async () => {
    const app = await renderApp({ ...options, url: LINK_URL, isOnline: false });
    app.server.isReachable = true;

    await pressControl('Try again');

    expect(app.getPathname()).toBe('/today');
  });
});

describe('while signed in to the same account', () => {
  it('renews the token and returns to the open screen', async () => {
    const app = await renderApp({ url: '/settings', configureServer: addAuthRoutes });

    await openLink();

    expect(await app.services.tokenStore.getToken()).toBe(ISSUED_TOKEN);
    expect(app.getPathname()).toBe('/settings');
  });
});

describe('while signed in to another account', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ configureServer: (server) => addAuthRoutes(server, OTHER_ACCOUNT) });
    await openLink();
  });

  it('keeps the current account when the learner declines', async () => {
    await pressControl('Keep my account');
    await pressControl('Settings');

    expect(screen.getByText(TEST_ACCOUNT.email)).toBeOnTheScreen();
  });

  it('switches when the learner confirms', async () => {
    await pressControl('Switch account');
    await pressControl('Settings');

    expect(screen.getByText(OTHER_ACCOUNT.email)).toBeOnTheScreen();
  });

  it('leaves no screen of the previous user in the history after a switch', async () => {
    await pressControl('Keep my account');
    await pressControl('Settings');
    await openLink();

    await pressControl('Switch account');

    expect(app.getPathname()).toBe('/today');
    expect(router.canGoBack()).toBe(false);
  });

  it('keeps the previous user’s data on the phone after a switch', async () => {
    await pressControl('Switch account');

    expect(await app.services.storage.getAllKeys()).toContainEqual(
      expect.stringContaining(TEST_ACCOUNT.id),
    );
  });
});
