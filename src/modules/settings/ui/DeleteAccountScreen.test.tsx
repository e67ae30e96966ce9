import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createErrorResponse } from '@dev/testing/fake-api-server';
import { renderApp } from '@dev/testing/render-app';
import { enterText, pressControl } from '@dev/testing/user-actions';

let app;

function markAccountDeleted() {
  for (const route of ['GET /me', 'POST /sync', 'DELETE /account']) {
    app.server.setRoute(route, () => createErrorResponse(401, 'account_deleted'));
  }
}

async function confirmDeletion(confirmation = 'DELETE') {
  await pressControl('Settings');
  await pressControl('Delete account');
  await enterText('Type DELETE to confirm', confirmation);
  await pressControl('Delete my account');
}

async function deleteOnAnotherPhone() {
  await app.setAppActive(false);
  markAccountDeleted();
  await app.setAppActive(true);
}

beforeEach(async () => {
  const reminder = { enabled: true, time: '07:30', days: [1], pushToken: 'phone-1' };
  app = await renderApp({ records: { reminder } });
  app.server.setRoute('DELETE /account', markAccountDeleted);
});

it('acceptance check 11: deletion signs the learner out, also after a restart', async () => {
  await confirmDeletion();
  await app.restart('/settings');

  expect(app.server.requestLog).toContain('DELETE /account');
  expect(app.getPathname()).toBe('/welcome');
});

it('sends no request until DELETE is typed', async () => {
  await confirmDeletion('DELET');

  expect(app.server.requestLog).not.toContain('DELETE /account');
});

it('accepts the word in any case and with spaces around it', async () => {
  await confirmDeletion('Delete ');

  expect(app.server.requestLog).toContain('DELETE /account');
});

it('keeps the learner signed in when the server is unreachable', async () => {
  await app.setOnline(false);

  await confirmDeletion();

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach the server/);
  expect(await app.services.tokenStore.getToken()).not.toBeNull();
});

describe.each([
  ['this phone', confirmDeletion],
  ['another phone', deleteOnAnotherPhone],
])('deletion on %s', (_location, deleteAccount) => {
  it('leaves only the phone’s own settings in storage', async () => {
    await deleteAccount();

    expect((await app.services.storage.getAllKeys()).sort()).toEqual([
      'format-version',
      'ui-language',
    ]);
    expect(await app.services.tokenStore.getToken()).toBeNull();
  });

  it('cancels the reminders', async () => {
    await deleteAccount();

    expect(app.services.pushGateway.scheduledReminders).toEqual([]);
  });

  it('clears the audio cache', async () => {
    const clearCache = jest.spyOn(app.services.audioPlayer, 'clearCache');

    await deleteAccount();

    expect(clearCache).toHaveBeenCalled();
  });

  it('ends on Welcome with a notice and no history', async () => {
    await deleteAccount();

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });
});
