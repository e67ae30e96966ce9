import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { useCatalogueContext } from '../../../test/catalogue-context';
import { copyFixtureContent, FIXTURE_DIRECTORY } from '../../../test/catalogue-fixtures';
import { importContent } from './import-content';

const { server, runSql, pullChanges, openConnection } = useCatalogueContext();
const { database } = server;

const SET_FILE = 'vocab-sets/lockout-words.yaml';
const EDIT_TERM_SQL = `UPDATE authoring.vocab_items SET term = 'edited' WHERE id = 'padlock'`;

function importChangedSet(searchText = 'term: padlock', replacement = 'term: imported') {
  const content = copyFixtureContent();
  content.replaceText(SET_FILE, searchText, replacement);
  return importContent(database, content.directory);
}

function importWithoutSet() {
  const content = copyFixtureContent();
  content.removeFile(SET_FILE);
  return importContent(database, content.directory);
}

async function listTerms() {
  const { rows } = await runSql('SELECT term FROM authoring.vocab_items ORDER BY position');
  return rows.map(({ term }) => term);
}

describe('importContent', () => {
  it('imports nothing when no file changed', async () => {
    expect(await importContent(database, FIXTURE_DIRECTORY)).toEqual({
      importedFileCount: 0,
      removedFileCount: 0,
      skippedFiles: [],
      errors: [],
    });
  });

  it('publishes a changed file whose item no author has edited', async () => {
    await importChangedSet();

    expect((await pullChanges()).upserts).toMatchObject([
      { data: { items: [{ term: 'imported' }, { term: 'isolator' }] } },
    ]);
  });

  it("keeps an author's edit and reports the skipped file", async () => {
    await runSql(EDIT_TERM_SQL);

    const { skippedFiles } = await importChangedSet();

    expect(await listTerms()).toEqual(['edited', 'isolator']);
    expect(skippedFiles).toEqual([SET_FILE]);
  });

  it('keeps an edit that commits while the import is running', async () => {
    const connection = await openConnection();
    await connection.query(`BEGIN; ${EDIT_TERM_SQL}`);
    const pendingImport = importChangedSet();
    const waitingLockSql = `
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await expect
      .poll(() => runSql(waitingLockSql), { timeout: 20_000 })
      .toMatchObject({ rowCount: 1 });

    await connection.query('COMMIT');
    await pendingImport;

    expect(await listTerms()).toEqual(['edited', 'isolator']);
  });

  it.each([
    [`DELETE FROM authoring.vocab_items WHERE id = 'padlock'`, ['isolator']],
    ['DELETE FROM authoring.vocab_sets', []],
    ['TRUNCATE authoring.vocab_sets CASCADE', []],
  ])('does not undo %s', async (statement, expectedTerms) => {
    await runSql(statement);

    await importChangedSet();

    expect(await listTerms()).toEqual(expectedTerms);
  });

  it('does not count an UPDATE that changes nothing as an edit', async () => {
    await runSql(`UPDATE authoring.vocab_sets SET status = 'published'`);

    await importChangedSet();

    expect(await listTerms()).toEqual(['imported', 'isolator']);
  });

  it('removes an item whose file is gone', async () => {
    await importWithoutSet();

    expect((await pullChanges()).deletions).toEqual([{ kind: 'vocab_set', id: 'lockout-words' }]);
  });

  it('keeps an edited item whose file is gone', async () => {
    await runSql(EDIT_TERM_SQL);

    await importWithoutSet();

    expect(await listTerms()).toEqual(['edited', 'isolator']);
  });

  it('removes an item whose file became a draft', async () => {
    await importChangedSet('level: A1', 'status: draft');

    expect(await listTerms()).toEqual([]);
  });

  it('reports an invalid file and leaves its item as it was', async () => {
    const { errors } = await importChangedSet('id: isolator', 'id: padlock');

    expect(errors).toEqual([`${SET_FILE}: items: Duplicate "padlock"`]);
    expect(await listTerms()).toEqual(['padlock', 'isolator']);
  });

  it('reports a file that publishing withholds', async () => {
    const content = copyFixtureContent();
    content.replaceText('scenarios/pump-lockout.yaml', 'unsafe-shortcut', 'typo');

    const { errors } = await importContent(database, content.directory);

    expect(errors).toEqual([expect.stringMatching(/^scenarios\/pump-lockout.yaml: .*"typo"/)]);
    expect((await pullChanges()).upserts).toEqual([]);
  });

  it("does not report an author's invalid edit as an error of the file", async () => {
    await runSql(`UPDATE authoring.vocab_items SET term = ''`);

    expect((await importContent(database, FIXTURE_DIRECTORY)).errors).toEqual([]);
  });

  it('imports a file once when two imports run together', async () => {
    const results = await Promise.all([importChangedSet(), importChangedSet()]);

    expect(results.map(({ importedFileCount }) => importedFileCount).sort()).toEqual([0, 1]);
  });

  it('refuses a directory without content files', async () => {
    const emptyDirectory = path.join(copyFixtureContent().directory, 'empty');
    mkdirSync(emptyDirectory);

    await expect(importContent(database, emptyDirectory)).rejects.toThrow('No content files');
  });
});
