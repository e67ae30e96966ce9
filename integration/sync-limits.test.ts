import {
  applyOperations,
  createEmptyRecords,
  RECENT_ACTIVITY_COUNT,
  RECENT_PLAN_COUNT,
  RECENT_SCORECARD_COUNT,
} from '@caplamp/domain/learner';

import { syncCatalogue } from '@/lib/catalogue/sync-catalogue';
import { readCatalogueItems } from '@/lib/storage';

import { createCourse } from '../server/dev/history/course';
import { generateHistory } from '../server/dev/history/generate-history';
import { createApp } from '../server/src/app';
import { importContent } from '../server/src/catalogue/import/import-content';
import { CONTENT_DIRECTORY } from '../server/src/paths';
import { createReview, createSessionCompletion } from '../server/test/operations';
import { createSignedInUser } from '../server/test/stored-history';
import { useTestServer } from '../server/test/test-server';
import { SimulatedPhone } from './support/simulated-phone';

const MEGABYTE = 1_000_000;
const OPERATION_COUNT_PER_SYNC = 100;

const server = useTestServer();
const serverApp = createApp(server);

function createPhone(user) {
  return SimulatedPhone.create({
    ...user,
    baseUrl: server.publicUrl,
    fetch: (request) => serverApp.fetch(request),
  });
}

it('rejects an operation above the body limit and syncs the next one', async () => {
  const phone = await createPhone(await createSignedInUser(server.database));
  const oversizedOperation = createSessionCompletion({}, { transcript: 'a'.repeat(5 * MEGABYTE) });
  // Android refuses to store a value of this size, and iOS does not.
  vi.spyOn(phone.store, 'multiSet').mockResolvedValueOnce();
  await phone.recordOperations([oversizedOperation]);
  await phone.recordOperations([createReview({ vocabItemId: 'berm' })]);

  await phone.syncOutbox();

  expect(phone.getState()).toMatchObject({
    pendingOperations: [],
    rejectedCount: 1,
    records: { cards: { berm: { repetitions: 1 } } },
  });
});

describe('after two years of daily use', () => {
  let user;
  let phone;
  let history;

  beforeAll(async () => {
    await importContent(server.database, CONTENT_DIRECTORY);
    user = await createSignedInUser(server.database);
    phone = await createPhone(user);
    await syncCatalogue(phone.store, phone.app.apiClient);
    const course = createCourse(await readCatalogueItems(phone.store));
    history = generateHistory({ course, seed: 'two-years', dayCount: 730 });
    for (let index = 0; index < history.length; index += OPERATION_COUNT_PER_SYNC) {
      await phone.app.storage.appendOperations(
        history.slice(index, index + OPERATION_COUNT_PER_SYNC),
      );
      await phone.syncOutbox();
    }
  }, 600_000);

  it("keeps the phone's storage under 4 MB", async ({ annotate }) => {
    const entries = await phone.store.multiGet(await phone.store.getAllKeys());
    const byteCount = Buffer.byteLength(entries.flat().join(''));
    await annotate(`${byteCount} bytes`);

    expect(byteCount).toBeLessThan(4 * MEGABYTE);
  });

  it('restores the cards, streak, progress and latest scorecards on a new phone', async () => {
    const { plans, dailyActivity, scorecards, ...expectedRecords } = applyOperations(
      createEmptyRecords(),
      history,
    );
    const selectLatest = (collection, count) =>
      Object.fromEntries(Object.entries(collection).slice(-count));
    const newPhone = await createPhone(user);

    await newPhone.syncOutbox();

    expect(newPhone.getState().records).toEqual({
      ...expectedRecords,
      plans: selectLatest(plans, RECENT_PLAN_COUNT),
      dailyActivity: selectLatest(dailyActivity, RECENT_ACTIVITY_COUNT),
      scorecards: selectLatest(scorecards, RECENT_SCORECARD_COUNT),
    });
  });
});
