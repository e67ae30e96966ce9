import { createEmptyRecords, type LearnerRecords, type UserProfile } from '@caplamp/domain/learner';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { jest } from '@jest/globals';
import { act, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';
import type { CatalogueItem } from '@/lib/api';
import { setUiLanguage } from '@/lib/i18n';
import { saveAuthSession, saveCatalogueChanges, UserStorage } from '@/lib/storage';
import type { Services } from '@/services';

import { FakeClock } from '../services/fake-clock';
import { FakeNetworkMonitor } from '../services/fake-network-monitor';
import { createFakeServices } from '../services/fake-services';
import { FakeApiServer, TEST_ACCOUNT } from './fake-api-server';

const TEST_PROFILE: UserProfile = {
  ...createEmptyRecords().profile,
  displayName: 'Ana',
  settings: ['open_pit', 'underground', 'plant'],
  level: 'A1',
};

interface RenderAppOptions {
  url?: string;
  isSignedIn?: boolean;
  isOnline?: boolean;
  catalogueItems?: CatalogueItem[];
  profile?: Partial<UserProfile>;
  records?: Partial<LearnerRecords>;
  clock?: FakeClock;
  services?: Partial<Services>;
  /** Runs before the first render, to script routes that the first screen calls. */
  configureServer?: (server: FakeApiServer) => void;
}

/** Runs the fake timers, and the promises and renders that they cause, for `durationMs`. */
export async function advanceTimers(durationMs = 10): Promise<void> {
  // Each render can start a query whose result needs another timer and another render.
  const stepCount = 10;
  for (let step = 0; step < stepCount; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

async function storeSignedInState(services: Services, server: FakeApiServer): Promise<void> {
  const { storage: store, clock } = services;
  await saveAuthSession(services, { account: TEST_ACCOUNT, token: 'test-token' });
  await saveCatalogueChanges(store, server.getCatalogueChanges(true));
  const userStorage = await UserStorage.open({ store, clock, userId: TEST_ACCOUNT.id });
  const request = { cursor: 0, operations: [] };
  await userStorage.saveSyncResponse(request, server.applySyncRequest(request));
}

async function launchApp(services: Services, initialUrl: string) {
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  setUiLanguage('en');
  const view = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTimers();
  return view;
}

/** Renders the whole app, with fake timers and services, by default for a signed-in A1 learner. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = '/', isSignedIn = true, isOnline = true, clock = new FakeClock() } = options;
  const server = new FakeApiServer(
    options.catalogueItems,
    {
      ...createEmptyRecords(),
      profile: { ...TEST_PROFILE, timezone: clock.timeZone, ...options.profile },
      ...options.records,
    },
    clock,
  );
  server.isReachable = isOnline;
  options.configureServer?.(server);
  const networkMonitor = new FakeNetworkMonitor(isOnline);
  const services = createFakeServices({
    clock,
    networkMonitor,
    fetch: server.fetch,
    ...options.services,
  });
  if (isSignedIn) await storeSignedInState(services, server);
  let view = await launchApp(services, url);

  return {
    clock,
    server,
    services,
    getPathname: () => view.getPathname(),
    async setOnline(isConnected: boolean) {
      server.isReachable = isConnected;
      act(() => networkMonitor.setConnected(isConnected));
      await advanceTimers();
    },
    async setAppActive(isActive: boolean) {
      act(() => focusManager.setFocused(isActive));
      await advanceTimers();
    },
    /** Kills and launches the app. Only the services keep their state. */
    async restart(restartUrl = '/') {
      view.unmount();
      view = await launchApp(services, restartUrl);
    },
  };
}
