import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { FakeAudioRecorder } from '@dev/services/fake-audio-recorder';
import { TEST_ACCOUNT } from '@dev/testing/fake-api-server';
import { advanceTimers, renderApp } from '@dev/testing/render-app';
import { enterText, pressControl } from '@dev/testing/user-actions';

async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

async function changeName(displayName = 'Ana María') {
  await pressControl(/^Name/);
  await enterText('Your name', displayName);
  await pressControl('Save');
}

async function confirmSignOut() {
  await pressControl('Sign out');
  await pressControl('Sign out');
}

describe('profile', () => {
  it('saves the trimmed name', async () => {
    const app = await renderSettings();

    await changeName(' Ana María ');

    expect(app.server.records.profile.displayName).toBe('Ana María');
  });

  it('refuses a name of 41 characters', async () => {
    const app = await renderSettings();

    await changeName('a'.repeat(41));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 40 characters or fewer.');
    expect(app.server.records.profile.displayName).toBe('Ana');
  });

  it('keeps the typed name when the write fails', async () => {
    const app = await renderSettings();
    jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await changeName('Ana María');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save/);
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ana María');
  });

  it('applies and saves the language', async () => {
    const app = await renderSettings();

    await pressControl(/Language/);
    await pressControl('Español', 'radio');

    expect(screen.getByText('Cerrar sesión')).toBeOnTheScreen();
    expect(app.server.records.profile.uiLanguage).toBe('es');
  });

  it('saves the work settings', async () => {
    const app = await renderSettings({ profile: { settings: ['plant'] } });

    await pressControl(/Work settings/);
    await pressControl(/Underground/, 'checkbox');

    expect(app.server.records.profile.settings).toEqual(['underground', 'plant']);
  });

  it('keeps the last work setting', async () => {
    await renderSettings({ profile: { settings: ['plant'] } });

    await pressControl(/Work settings/);
    await pressControl(/Plant/, 'checkbox');

    expect(screen.getByRole('checkbox', { name: /Plant/ })).toBeChecked();
  });

  it('follows the phone’s time zone', async () => {
    const app = await renderApp();
    await app.setAppActive(false);

    app.clock.timeZone = 'Australia/Perth';
    await app.setAppActive(true);

    expect(app.server.records.profile.timezone).toBe('Australia/Perth');
  });
});

it('links a blocked microphone to the system settings', async () => {
  await renderSettings({ services: { audioRecorder: new FakeAudioRecorder('denied') } });

  await pressControl(/Microphone/);

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('sync', () => {
  it('counts the unsynced results', async () => {
    await renderSettings({ isOnline: false });

    await changeName();

    expect(screen.getByText('1 result to sync')).toBeOnTheScreen();
  });

  it('runs on request in offline mode', async () => {
    const app = await renderSettings({ isOnline: false });
    await changeName();
    app.server.isReachable = true;

    await pressControl('Sync now');

    expect(screen.getByText('Nothing waiting to sync')).toBeOnTheScreen();
  });

  it('shows why a requested sync failed', async () => {
    await renderSettings({ isOnline: false });

    await pressControl('Sync now');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach the server/);
  });

  it('reports a result that the server refused', async () => {
    const { server } = await renderSettings();
    server.setRoute('POST /sync', () => ({
      ...server.applySyncRequest({ cursor: 0, operations: [] }),
      rejected: [{ index: 0, message: 'Invalid operation' }],
    }));

    await changeName();

    expect(screen.getByText(/The server refused 1 result/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('opens its dialog at once, but cannot be confirmed during the sync', async () => {
    const { server } = await renderSettings();
    server.setRoute('POST /sync', () => new Promise(() => {}));
    await changeName();

    await pressControl('Sign out');

    const [, confirmButton] = screen.getAllByRole('button', { name: 'Sign out' });
    expect(confirmButton).toBeDisabled();
  });

  it('syncs the outbox first', async () => {
    const app = await renderSettings({ isOnline: false });
    await changeName('Ana María');
    app.server.isReachable = true;

    await confirmSignOut();

    expect(app.server.records.profile.displayName).toBe('Ana María');
    expect(app.getPathname()).toBe('/welcome');
  });

  it('succeeds when the keychain cannot delete the token', async () => {
    const app = await renderSettings();
    jest
      .spyOn(app.services.tokenStore, 'deleteToken')
      .mockRejectedValue(new Error('Keystore error'));

    await confirmSignOut();

    expect(app.getPathname()).toBe('/welcome');
  });

  it('leaves no private screen reachable', async () => {
    const app = await renderSettings();
    await confirmSignOut();

    act(() => router.navigate('/settings'));
    await advanceTimers();

    expect(app.getPathname()).toBe('/welcome');
    expect(router.canGoBack()).toBe(false);
  });

  describe('when the sync fails', () => {
    let app;

    beforeEach(async () => {
      app = await renderSettings({ isOnline: false });
      await changeName('Ana María');
      await pressControl('Sign out');
    });

    it('shows the count of unsynced results', () => {
      expect(screen.getByText('1 result isn’t synced')).toBeOnTheScreen();
    });

    it('keeps the outbox after "Stay signed in"', async () => {
      await pressControl('Stay signed in');
      await app.setOnline(true);

      expect(app.server.records.profile.displayName).toBe('Ana María');
    });

    it('deletes the user’s data from the phone after "Discard and sign out"', async () => {
      await pressControl('Discard and sign out');

      expect(await app.services.storage.getAllKeys()).not.toContainEqual(
        expect.stringContaining(TEST_ACCOUNT.id),
      );
      expect(app.getPathname()).toBe('/welcome');
    });
  });
});
