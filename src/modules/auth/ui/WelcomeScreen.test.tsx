import { screen } from '@testing-library/react-native';

import { FakeTokenStore } from '@dev/services/fake-token-store';
import { createErrorResponse, TEST_ACCOUNT } from '@dev/testing/fake-api-server';
import {
  addAuthRoutes,
  recordRequestBodies,
  VALID_CODE,
  VALID_LINK_TOKEN,
  VALID_PASSWORD,
} from '@dev/testing/fake-auth-routes';
import { advanceTimers, renderApp } from '@dev/testing/render-app';
import { enterText, mockAndroidBackButton, pressControl } from '@dev/testing/user-actions';

async function renderWelcome(options = {}) {
  const app = await renderApp({ isSignedIn: false, configureServer: addAuthRoutes, ...options });
  await enterText('E-mail address', TEST_ACCOUNT.email);
  return app;
}

async function signInWithCode(code) {
  await pressControl('Send me a sign-in link');
  await enterText('Six-digit code', code);
}

async function signInWithPassword(password) {
  await enterText('Password', password);
  await pressControl('Sign in');
}

afterEach(() => jest.restoreAllMocks());

describe('e-mail address', () => {
  it('is checked before any request', async () => {
    const app = await renderWelcome();

    await enterText('E-mail address', 'ana@caplamp');
    await pressControl('Send me a sign-in link');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an address like/);
    expect(app.server.requestLog).not.toContain('POST /auth/email-link');
  });

  it('is sent normalized, with the interface language', async () => {
    const app = await renderWelcome();
    const bodies = recordRequestBodies(app.server, 'POST /auth/email-link');
    await enterText('E-mail address', ' Ana@Caplamp.test ');
    await pressControl('Language: English');
    await pressControl('Español', 'radio');

    await pressControl('Enviarme un enlace');

    expect(bodies).toEqual([{ email: 'ana@caplamp.test', language: 'es' }]);
  });

  it('can be sent again after the server was unreachable', async () => {
    const app = await renderWelcome({ isOnline: false });
    await pressControl('Send me a sign-in link');
    app.server.isReachable = true;

    await pressControl('Try again');
    await enterText('Six-digit code', VALID_CODE);

    expect(app.getPathname()).toBe('/today');
  });
});

describe('code', () => {
  it('signs in as soon as it is pasted', async () => {
    const app = await renderWelcome();

    await signInWithCode('482 913');

    expect(app.getPathname()).toBe('/today');
  });

  it('opens Onboarding for a new account', async () => {
    const app = await renderWelcome({ profile: { displayName: null } });

    await signInWithCode(VALID_CODE);

    expect(app.getPathname()).toBe('/onboarding');
  });

  it('is cleared, with an inline error, when it is wrong', async () => {
    await renderWelcome();

    await signInWithCode('000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('is kept for a retry when the server is unreachable', async () => {
    const app = await renderWelcome();
    await pressControl('Send me a sign-in link');
    app.server.isReachable = false;
    await enterText('Six-digit code', VALID_CODE);
    app.server.isReachable = true;

    await pressControl('Try again');

    expect(app.getPathname()).toBe('/today');
  });

  it('cannot be resent at once', async () => {
    await renderWelcome();

    await pressControl('Send me a sign-in link');

    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  });

  it('can be resent after a minute in the background, where timers pause', async () => {
    await renderWelcome();
    await pressControl('Send me a sign-in link');

    jest.setSystemTime(Date.now() + 60_000);
    await advanceTimers(1000);

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  it('can be resent after 30 seconds', async () => {
    const app = await renderWelcome();
    const bodies = recordRequestBodies(app.server, 'POST /auth/email-link');
    await pressControl('Send me a sign-in link');
    await advanceTimers(30_000);

    await pressControl('Send a new code');

    expect(bodies).toHaveLength(2);
  });

  it('is left with Android’s back button, which keeps the address', async () => {
    const backButton = mockAndroidBackButton();
    await renderWelcome();
    await pressControl('Send me a sign-in link');

    await backButton.press();

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(TEST_ACCOUNT.email);
  });
});

describe('password', () => {
  let app;

  beforeEach(async () => {
    app = await renderWelcome();
    await pressControl('Use my password');
  });

  it('signs in', async () => {
    await signInWithPassword(VALID_PASSWORD);

    expect(app.getPathname()).toBe('/today');
  });

  it('gets an inline error when it is wrong', async () => {
    await signInWithPassword('wrong-password');

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong e-mail address or password.');
  });

  it('is reset on the password screen after a sign-in by code', async () => {
    await pressControl('Forgot password?');

    await enterText('Six-digit code', VALID_CODE);

    expect(app.getPathname()).toBe('/settings/password');
  });

  it('is reset on the password screen when the link launches the app', async () => {
    await pressControl('Forgot password?');

    await app.restart(`/verify?token=${VALID_LINK_TOKEN}`);
    await advanceTimers();

    expect(app.getPathname()).toBe('/settings/password');
  });

  it('is not reset when the learner remembers it after all', async () => {
    await pressControl('Forgot password?');
    await pressControl('Back');

    await signInWithPassword(VALID_PASSWORD);

    expect(app.getPathname()).toBe('/today');
  });
});

describe('launch', () => {
  it('keeps the chosen language', async () => {
    const app = await renderWelcome();
    await pressControl('Language: English');
    await pressControl('Português', 'radio');

    await app.restart();

    expect(screen.getByText('Entre ou crie uma conta')).toBeOnTheScreen();
  });

  it('shows Welcome when only the keychain has outlived a reinstall', async () => {
    const services = { tokenStore: new FakeTokenStore('old-token') };

    const app = await renderApp({ isSignedIn: false, services });

    expect(app.getPathname()).toBe('/welcome');
  });

  it('shows Welcome when reading the token throws', async () => {
    const tokenStore = new FakeTokenStore();
    jest.spyOn(tokenStore, 'getToken').mockRejectedValue(new Error('Could not decrypt the value'));

    const app = await renderApp({ services: { tokenStore } });

    expect(app.getPathname()).toBe('/welcome');
  });

  it('explains an expired session', async () => {
    await renderApp({
      configureServer: (server) =>
        server.setRoute('POST /sync', () => createErrorResponse(401, 'unauthorized')),
    });

    expect(screen.getByText('Your session has expired')).toBeOnTheScreen();
  });
});

it('opens "Your data" before sign-in', async () => {
  await renderWelcome();

  await pressControl(/Your data/);

  expect(screen.getByText(/A practice emergency call reaches nobody/)).toBeOnTheScreen();
});

it('switches to the profile’s language after sign-in on a new phone', async () => {
  await renderWelcome({ profile: { uiLanguage: 'es' } });

  await signInWithCode(VALID_CODE);

  expect(screen.getByRole('button', { name: 'Ajustes' })).toBeOnTheScreen();
});
