import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { requestSignInEmail, signIn } from '../../../test/accounts';
import { createLearner, createOperationsForEveryTable, postSync } from '../../../test/operations';
import { useTestServer } from '../../../test/test-server';
import { users } from '../../db/schema/accounts';
import { purgeDeletedAccounts } from '../../jobs/purge';

const server = useTestServer();

const deleteAccount = (token) => server.request('DELETE', '/account', { token });

async function createLearnerWithRecords() {
  const learner = await createLearner(server);
  await learner.syncOperations(createOperationsForEveryTable());
  return learner;
}

/** Searches every column of every table, so that tables added later are covered. */
async function findTablesContaining(text) {
  const { rows: tables } = await server.database.execute(sql`
    select table_schema as schema, table_name as name from information_schema.tables
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')`);
  const tableNames = [];
  for (const { schema, name } of tables) {
    const { rowCount } = await server.database.execute(sql`
      select from ${sql.identifier(schema)}.${sql.identifier(name)} as table_row
      where strpos(table_row::text, ${text}) > 0`);
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

it('acceptance check 11: the profile cannot be read after deletion', async () => {
  const { token } = await signIn(server);
  await deleteAccount(token);
  expect(await server.request('GET', '/me', { token })).toMatchObject({
    status: 401,
    body: { error: { code: 'account_deleted' } },
  });
});

it('sets deletionRequestedAt', async () => {
  const { token, account } = await signIn(server);
  await deleteAccount(token);
  const [user] = await server.database.select().from(users).where(eq(users.id, account.id));
  expect(user.deletionRequestedAt).toEqual(expect.any(String));
});

it('removes the address from every table at once', async () => {
  const { token, account } = await createLearnerWithRecords();
  await requestSignInEmail(server, account.email);
  expect(await findTablesContaining(account.email)).toContain('email_challenges');

  await deleteAccount(token);

  expect(await findTablesContaining(account.email)).toEqual([]);
});

it('gives the same address a new, empty account', async () => {
  const deleted = await createLearnerWithRecords();
  await deleteAccount(deleted.token);

  const { token, account } = await signIn(server, deleted.account.email);

  expect(account.id).not.toBe(deleted.account.id);
  expect((await postSync(server, token)).changes).toMatchObject({
    profile: { displayName: null },
    cards: [],
    scorecards: [],
  });
});

it('has a fixture with a row in every table that has a user_id column', async () => {
  const { account } = await createLearnerWithRecords();
  const { rows } = await server.database.execute(
    sql`select table_name from information_schema.columns where column_name = 'user_id'`,
  );
  const expectedNames = ['users', ...rows.map((row) => row.table_name)];
  expect((await findTablesContaining(account.id)).sort()).toEqual(expectedNames.sort());
});

it("leaves the user's id and address in no table after the purge", async () => {
  const { token, account } = await createLearnerWithRecords();
  await deleteAccount(token);

  await purgeDeletedAccounts(server.database);

  expect(await findTablesContaining(account.id)).toEqual([]);
  expect(await findTablesContaining(account.email)).toEqual([]);
});

it("keeps other users' records in the purge", async () => {
  const otherLearner = await createLearnerWithRecords();
  const expectedResponse = await otherLearner.syncOperations();
  await deleteAccount((await createLearnerWithRecords()).token);

  await purgeDeletedAccounts(server.database);

  expect(await otherLearner.syncOperations()).toEqual({
    ...expectedResponse,
    serverTime: expect.any(String),
  });
});

it('reports account_deleted to a second phone that connects after the purge', async () => {
  const firstPhone = await signIn(server);
  const { token } = await signIn(server, firstPhone.account.email);
  await deleteAccount(firstPhone.token);

  await purgeDeletedAccounts(server.database);

  expect((await server.request('GET', '/me', { token })).body.error.code).toBe('account_deleted');
});
