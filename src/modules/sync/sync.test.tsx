import { createErrorResponse } from '@dev/testing/fake-api-server';
import { advanceTimers, renderApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { evictCatalogue } from '@/lib/storage';

async function renderWithUnsyncedResult(options) {
  const app = await renderApp({ profile: { level: null }, ...options });
  fireEvent.press(screen.getByText('Skip, start at A1'));
  await advanceTimers();
  return app;
}

async function renderWithoutCatalogue(options) {
  const app = await renderApp(options);
  await evictCatalogue(app.services.storage);
  await app.restart();
  return app;
}

describe('offline mode', () => {
  it('shows the count of unsynced results', async () => {
    await renderWithUnsyncedResult({ isOnline: false });
    expect(screen.getByText('Offline · 1 result to sync')).toBeOnTheScreen();
  });

  it('syncs without a tap after two offline restarts', async () => {
    const app = await renderWithUnsyncedResult({ isOnline: false });
    await app.restart();
    await app.restart();
    await app.setOnline(true);
    await advanceTimers(1000);

    expect(app.server.records.profile.level).toBe('A1');
  });

  it('opens Today while the first requests have no response', async () => {
    await renderApp({ services: { fetch: () => new Promise(() => {}) } });
    expect(screen.getByText('Today’s plan')).toBeOnTheScreen();
  });

  it('lasts from one timeout on Wi-Fi without an uplink until a probe succeeds', async () => {
    const app = await renderApp();
    const handleRequest = jest
      .spyOn(app.server, 'handleRequest')
      .mockReturnValue(new Promise(() => {}));
    await app.restart();

    await advanceTimers(15_100);
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

    handleRequest.mockRestore();
    await advanceTimers(40_000);
    expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
  });
});

describe('server errors', () => {
  const configureServer = (server) =>
    server.setRoute('POST /sync', () => createErrorResponse(500, 'internal_error'));

  it('shows the count of unsynced results while sync fails', async () => {
    await renderWithUnsyncedResult({ configureServer });
    expect(screen.getByText('1 result to sync')).toBeOnTheScreen();
  });

  it('retries until the server recovers', async () => {
    const { server } = await renderWithUnsyncedResult({ configureServer });
    server.setRoute('POST /sync', async (request) => server.applySyncRequest(await request.json()));
    await advanceTimers(5000);

    expect(server.records.profile.level).toBe('A1');
  });
});

describe('first download', () => {
  it('explains that it needs a connection', async () => {
    await renderWithoutCatalogue({ isOnline: false });
    expect(screen.getByText('The course didn’t download')).toBeOnTheScreen();
  });

  it('opens Today after a successful retry', async () => {
    const app = await renderWithoutCatalogue({ isOnline: false });
    app.server.isReachable = true;
    fireEvent.press(screen.getByText('Try again'));

    expect(await screen.findByText('Today’s plan')).toBeOnTheScreen();
  });
});
