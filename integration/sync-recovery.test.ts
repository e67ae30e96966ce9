import { fileURLToPath } from 'node:url';

import { MAX_SYNC_BATCH_SIZE } from '@caplamp/domain/common';

import { startDatabaseProxy } from '../server/test/database-proxy';
import { respondWithJson, startModelServer } from '../server/test/model-server';
import { createReviews } from '../server/test/operations';
import { startServerProcess } from '../server/test/server-process';
import { createSignedInUser, loadHistoryIds } from '../server/test/stored-history';
import { useTestDatabase } from '../server/test/test-database';
import { SimulatedPhone } from './support/simulated-phone';

const { database, databaseUrl } = useTestDatabase();

/** `update_user_revision` is the last statement of a sync's transaction. */
const FAILURE_POINTS = [
  ['before the commit', /update_user_revision/],
  ['between the commit and the response', /update_user_revision.*commit/s],
];

async function startServer(proxy, port = '0') {
  // A sync sends no mail and calls no model, but the production entry requires their addresses.
  const { url } = await startModelServer(respondWithJson({}, 503));
  return startServerProcess({
    directory: fileURLToPath(new URL('../server', import.meta.url)),
    nodeArguments: ['--import', 'tsx', 'src/main.ts'],
    environment: {
      PORT: port,
      DATABASE_URL: proxy.databaseUrl,
      SMTP_URL: `smtp://${new URL(url).host}`,
      LANGUAGE_MODEL_URL: url,
      TRANSCRIBER_URL: url,
    },
  });
}

/** The phone has one acknowledged batch and two pending ones. */
async function startPartialSync() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const server = await startServer(proxy);
  const user = await createSignedInUser(database);
  const phone = await SimulatedPhone.create({ ...user, baseUrl: server.baseUrl, fetch });
  const reviews = createReviews(3 * MAX_SYNC_BATCH_SIZE);
  await phone.recordOperations(reviews.slice(0, MAX_SYNC_BATCH_SIZE));
  await phone.syncOutbox();
  await phone.recordOperations(reviews.slice(MAX_SYNC_BATCH_SIZE));
  return { proxy, server, phone, userId: user.userId };
}

async function expectReviewsOnce(phone, userId) {
  const reviewIds = phone.savedOperations.map(({ id }) => id).sort();
  const cards = Object.values(phone.getState().records.cards);

  expect((await loadHistoryIds(database, userId)).cardEventIds).toEqual(reviewIds);
  expect(cards.map(({ repetitions }) => repetitions)).toEqual(reviewIds.map(() => 1));
}

it.each(FAILURE_POINTS)(
  'applies each review once when the server is killed %s',
  async (_, pattern) => {
    const { proxy, server, phone, userId } = await startPartialSync();
    const serverExit = proxy.interceptReply(pattern).then(() => server.stopProcess('SIGKILL'));
    await expect(phone.syncOutbox()).rejects.toMatchObject({ code: 'network_unreachable' });
    await serverExit;

    await startServer(proxy, server.port);
    await phone.syncOutbox();

    await expectReviewsOnce(phone, userId);
  },
);

it.each(FAILURE_POINTS)(
  'recovers without a restart when PostgreSQL goes down %s',
  async (_, pattern) => {
    const { proxy, phone, userId } = await startPartialSync();
    void proxy.interceptReply(pattern).then(() => proxy.setAvailable(false));
    await expect(phone.syncOutbox()).rejects.toMatchObject({ code: 'service_unavailable' });
    await expect(phone.syncOutbox()).rejects.toMatchObject({ code: 'service_unavailable' });

    proxy.setAvailable(true);
    await phone.syncOutbox();

    await expectReviewsOnce(phone, userId);
  },
);
