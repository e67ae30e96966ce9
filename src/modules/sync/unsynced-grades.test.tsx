import { createEmptyRecords } from '@caplamp/domain/learner';
import { screen } from '@testing-library/react-native';

import { createErrorResponse, FakeApiServer, TEST_ACCOUNT } from '@dev/testing/fake-api-server';
import { addAuthRoutes, VALID_CODE } from '@dev/testing/fake-auth-routes';
import { advanceTimers, renderApp } from '@dev/testing/render-app';
import { enterText, pressControl } from '@dev/testing/user-actions';
import { createCards, createVocabItem, createVocabSet } from '@dev/testing/vocabulary-fixtures';

const TERM_IDS = ['berm', 'ramp', 'stope', 'bench', 'sump'];
const OTHER_ACCOUNT = {
  id: '00000000-0000-4000-8000-000000000002',
  email: 'luis@caplamp.test',
  hasPassword: false,
};

/** Grades every card while `POST /sync` has no response. */
async function renderWithUnsyncedGrades() {
  const app = await renderApp({
    url: '/review',
    catalogueItems: [createVocabSet(TERM_IDS.map((id) => createVocabItem(id)))],
    records: { cards: createCards(TERM_IDS) },
    configureServer: (server) => server.setRoute('POST /sync', () => new Promise(() => {})),
  });
  for (const name of TERM_IDS.flatMap(() => ['Show answer', /^Good/])) {
    // Review ignores a press that follows another at once.
    await advanceTimers(1000);
    await pressControl(name);
  }
  return app;
}

function routeSyncRequests(app, server) {
  app.server.setRoute('POST /sync', async (request) =>
    server.applySyncRequest(await request.json()),
  );
}

function listSyncedGrades(server) {
  return server.appliedOperations.filter(({ type }) => type === 'review_card');
}

async function expireAuthSession(app) {
  app.server.setRoute('POST /sync', () => createErrorResponse(401, 'unauthorized'));
  await app.restart();
  await advanceTimers();
}

async function signIn(app, account, server) {
  addAuthRoutes(app.server, account);
  routeSyncRequests(app, server);
  await enterText('E-mail address', account.email);
  await pressControl('Send me a sign-in link');
  await enterText('Six-digit code', VALID_CODE);
  await advanceTimers(1000);
}

it('syncs the grades when the app is killed during a request and opened 3 days later', async () => {
  const app = await renderWithUnsyncedGrades();
  app.clock.now = '2027-01-15T15:00:00.000Z';
  routeSyncRequests(app, app.server);

  await app.restart();
  await advanceTimers(1000);

  expect(listSyncedGrades(app.server)).toHaveLength(TERM_IDS.length);
});

describe('after a 401 and a sign-in by another user', () => {
  async function renderAsOtherUser() {
    const app = await renderWithUnsyncedGrades();
    const otherServer = new FakeApiServer([], {
      ...createEmptyRecords(),
      profile: app.server.records.profile,
    });
    await expireAuthSession(app);
    await signIn(app, OTHER_ACCOUNT, otherServer);
    return { app, otherServer };
  }

  it("neither shows nor sends the first user's work", async () => {
    const { otherServer } = await renderAsOtherUser();

    expect(otherServer.appliedOperations).toMatchObject([{ type: 'save_plan' }]);
    expect(screen.queryByText('1-day streak')).not.toBeOnTheScreen();
  });

  it('syncs the grades when the first user returns', async () => {
    const { app } = await renderAsOtherUser();
    await expireAuthSession(app);

    await signIn(app, TEST_ACCOUNT, app.server);

    expect(listSyncedGrades(app.server)).toHaveLength(TERM_IDS.length);
  });
});
