import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveAccount } from '@/lib/storage';
import { createErrorResponse, TEST_ACCOUNT } from '@dev/testing/fake-api-server';
import {
  addAuthRoutes,
  ISSUED_TOKEN,
  VALID_CODE,
  VALID_LINK_TOKEN,
  VALID_PASSWORD,
} from '@dev/testing/fake-auth-routes';
import { advanceTimers, renderApp } from '@dev/testing/render-app';
import { enterText, pressControl } from '@dev/testing/user-actions';

/** Only a token issued during the test counts as a recent e-mail sign-in. */
async function handlePasswordChange(request) {
  if (request.headers.get('Authorization') === `Bearer ${ISSUED_TOKEN}`) return undefined;
  const { currentPassword } = await request.json();
  if (!currentPassword) return createErrorResponse(403, 'reauthentication_required');
  if (currentPassword !== VALID_PASSWORD) return createErrorResponse(401, 'invalid_credentials');
  return undefined;
}

async function renderPasswordScreen({ hasPassword }) {
  const app = await renderApp({ configureServer: addAuthRoutes });
  app.server.setRoute('PUT /account/password', handlePasswordChange);
  await saveAccount(app.services, { ...TEST_ACCOUNT, hasPassword });
  await app.restart('/settings/password');
  return app;
}

async function submitNewPassword(password = 'new-password') {
  await enterText('New password', password);
  await pressControl('Save password');
}

it('refuses a short password', async () => {
  await renderPasswordScreen({ hasPassword: false });

  await submitNewPassword('short');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
});

it('saves a new password with the current one', async () => {
  await renderPasswordScreen({ hasPassword: true });
  await enterText('Current password', VALID_PASSWORD);

  await submitNewPassword();

  expect(screen.getByText('Password saved')).toBeOnTheScreen();
});

it('shows a wrong current password inline', async () => {
  await renderPasswordScreen({ hasPassword: true });
  await enterText('Current password', 'wrong-password');

  await submitNewPassword();

  expect(screen.getByRole('alert')).toHaveTextContent('That is not your current password.');
});

it('replaces a forgotten password once the e-mail code is entered', async () => {
  await renderPasswordScreen({ hasPassword: true });
  await pressControl('Forgot password?');
  await submitNewPassword();

  await enterText('Six-digit code', VALID_CODE);

  expect(screen.getByText('Password saved')).toBeOnTheScreen();
});

it('saves a first password once the e-mail link is opened', async () => {
  await renderPasswordScreen({ hasPassword: false });
  await submitNewPassword();

  act(() => router.navigate(`/verify?token=${VALID_LINK_TOKEN}`));
  await advanceTimers();

  expect(screen.getByText('Password saved')).toBeOnTheScreen();
});
