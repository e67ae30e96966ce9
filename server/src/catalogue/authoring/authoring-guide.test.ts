import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { useCatalogueContext } from '../../../test/catalogue-context';

const { runSql, listErrors, pullChanges, openConnection } = useCatalogueContext();

const guide = readFileSync(new URL('../../../../docs/authoring.md', import.meta.url), 'utf8');
const sqlBlocks = [...guide.matchAll(/```sql\n(.*?)```/gs)].map(([, block]) => block);
const [roleSql, ...exampleBlocks] = sqlBlocks;

/**
 * Runs the guide's role SQL in a transaction that is never committed, and assumes the role. Without
 * CREATEROLE, the grants go to pg_database_owner, a predefined role with no table privileges.
 */
async function connectAsAuthor() {
  const connection = await openConnection();
  const { rows } = await connection.query(
    'SELECT rolcreaterole OR rolsuper AS can_create_role FROM pg_roles WHERE rolname = current_user',
  );
  const [role, statements] = rows[0].can_create_role
    ? [
        `author_${randomBytes(8).toString('hex')}`,
        `${roleSql} GRANT caplamp_author TO current_user;`,
      ]
    : ['pg_database_owner', roleSql.replace(/^CREATE ROLE.*/, '')];
  await connection.query(
    `BEGIN; ${statements.replaceAll('caplamp_author', role)} SET ROLE ${role}`,
  );
  return connection;
}

describe('the SQL in docs/authoring.md', () => {
  it('publishes a term, a rule and a scenario', async () => {
    for (const block of exampleBlocks) await runSql(block);

    const { upserts } = await pullChanges();

    expect(await listErrors()).toEqual([]);
    expect(upserts).toMatchObject([
      { kind: 'synonym_group' },
      { kind: 'safety_rule', data: { id: 'confirm-chocks' } },
      { kind: 'scenario', data: { id: 'parking-check' } },
      { kind: 'vocab_set', data: { items: [{ term: 'wheel chock' }] } },
    ]);
  });
});

describe('the author role', () => {
  it('has privileges on no table outside its schema but the validation errors', async () => {
    const connection = await connectAsAuthor();

    const { rows } = await connection.query(
      `SELECT relname FROM pg_class
       WHERE relkind IN ('r', 'p', 'v', 'm')
         AND relnamespace::regnamespace::text NOT IN ('authoring', 'pg_catalog', 'information_schema')
         AND has_table_privilege(oid, 'SELECT, INSERT, UPDATE, DELETE')`,
    );

    expect(rows).toEqual([{ relname: 'catalogue_validation_errors' }]);
  });

  it("is refused learners' data", async () => {
    const connection = await connectAsAuthor();

    await expect(connection.query('SELECT * FROM users')).rejects.toThrow('permission denied');
  });

  it('can add a term, and the change is recorded', async () => {
    const connection = await connectAsAuthor();

    await connection.query(`${exampleBlocks[0]} RESET ROLE`);

    const { rows } = await connection.query(
      'SELECT DISTINCT item_id FROM catalogue_pending_changes',
    );
    expect(rows).toEqual([{ item_id: 'parking-words' }]);
  });
});

describe('the authoring tables', () => {
  it('have a comment on every column', async () => {
    const { rows } = await runSql(`
      SELECT relname, attname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
      WHERE relnamespace = 'authoring'::regnamespace AND relkind IN ('r', 'v')
        AND attnum > 0 AND NOT attisdropped AND col_description(attrelid, attnum) IS NULL`);

    expect(rows).toEqual([]);
  });

  it('all record changes and truncation', async () => {
    const { rows } = await runSql(`
      SELECT relname FROM pg_class
      WHERE relnamespace = 'authoring'::regnamespace AND relkind = 'r'
        AND (SELECT count(*) FROM pg_trigger WHERE tgrelid = pg_class.oid AND NOT tgisinternal) <> 2`);

    expect(rows).toEqual([]);
  });

  it.each([
    [`lessons SET id = 'Handover Note'`, 'id_is_lower_case_words'],
    [`vocab_items SET translations = '{"es": {}}'`, 'translations_have_es_and_pt'],
    [`vocab_items SET audio_url = 'padlock.mp3'`, 'audio_url_is_https'],
    [`placement_items SET answer_key = 'should'`, 'answer_key_is_an_option'],
    [`scenario_branches SET next_node_id = 'spill-report.closed'`, 'next_node_is_in_scenario'],
    ['scenario_nodes SET terminal = true', 'only_terminal_node_has_outcome'],
  ])('refuse UPDATE %s', async (statement, constraint) => {
    await expect(runSql(`UPDATE authoring.${statement}`)).rejects.toMatchObject({ constraint });
  });
});
