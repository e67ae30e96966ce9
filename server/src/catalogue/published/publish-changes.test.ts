import { describe, expect, it } from 'vitest';

import { useCatalogueContext } from '../../../test/catalogue-context';
import { useServerInstance } from '../../../test/test-server';

const { server, runSql, listErrors, requestCatalogue, pullChanges, openConnection } =
  useCatalogueContext();
const secondInstance = useServerInstance(server.databaseUrl);

const NO_CHANGES = { upserts: [], deletions: [] };
const INSERT_DRAFT_SQL = `
  INSERT INTO authoring.placement_items (id, level, skill, type, prompt, answer_key)
  VALUES ('a1-hat', 'A1', 'vocabulary', 'gap', 'Wear a hard ___.', 'hat')`;

const pullUpsertedIds = async () => (await pullChanges()).upserts.map(({ data }) => data.id);

describe('a change in the authoring tables', () => {
  it('stays a draft by default', async () => {
    await runSql(INSERT_DRAFT_SQL);

    expect(await pullChanges()).toMatchObject(NO_CHANGES);
  });

  it('reaches the next request once published', async () => {
    await runSql(INSERT_DRAFT_SQL);
    await runSql(`UPDATE authoring.placement_items SET status = 'published'`);

    expect(await pullUpsertedIds()).toEqual(['a1-hat']);
  });

  it.each([
    [`synonym_groups SET phrases = phrases || '{dead}'`, 'isolated'],
    [`safety_rules SET title = 'New' WHERE id = 'radio-over'`, 'radio-over'],
    [`language_rules SET explanation = 'New'`, 'be-agree'],
    [`scenarios SET title = 'New' WHERE id = 'pump-lockout'`, 'pump-lockout'],
    [`scenario_nodes SET hint = 'New' WHERE id = 'spill-report.call'`, 'spill-report'],
    [`scenario_branches SET board_updates = '[]'`, 'spill-report'],
    [`vocab_sets SET title = 'New'`, 'lockout-words'],
    [`vocab_items SET position = 0 WHERE id = 'isolator'`, 'lockout-words'],
    [`lessons SET title = 'New'`, 'handover-note'],
    [`exercises SET explanation = 'New'`, 'handover-note'],
    [`placement_items SET level = 'A2'`, 'b1-must'],
  ])('UPDATE %s sends only %s', async (statement, expectedId) => {
    await runSql(`UPDATE authoring.${statement}`);

    expect(await pullUpsertedIds()).toEqual([expectedId]);
  });

  it.each([
    'DELETE FROM authoring.scenarios',
    'TRUNCATE authoring.scenarios CASCADE',
    `UPDATE authoring.scenarios SET status = 'draft'`,
  ])('%s sends deletions', async (statement) => {
    await runSql(statement);

    expect((await pullChanges()).deletions).toEqual([
      { kind: 'scenario', id: 'pump-lockout' },
      { kind: 'scenario', id: 'spill-report' },
    ]);
  });

  it('sends a renamed item as a deletion and an upsert', async () => {
    await runSql(`UPDATE authoring.scenarios SET id = 'renamed' WHERE id = 'pump-lockout'`);

    expect(await pullChanges()).toMatchObject({
      upserts: [{ data: { id: 'renamed' } }],
      deletions: [{ id: 'pump-lockout' }],
    });
  });

  it('arrives from a transaction that commits after a later one', async () => {
    const slowConnection = await openConnection();
    await slowConnection.query(
      `BEGIN; UPDATE authoring.vocab_items SET term = 'lock' WHERE id = 'padlock'`,
    );
    await runSql(`UPDATE authoring.vocab_items SET term = 'switch' WHERE id = 'isolator'`);
    await pullChanges();

    await slowConnection.query('COMMIT');

    expect((await pullChanges()).upserts).toMatchObject([
      { data: { items: [{ term: 'lock' }, { term: 'switch' }] } },
    ]);
  });

  it('is postponed, without failing requests, while a TRUNCATE is uncommitted', async () => {
    await runSql(`UPDATE authoring.lessons SET title = 'New'`);
    const slowConnection = await openConnection();
    await slowConnection.query('BEGIN; TRUNCATE authoring.exercises');
    expect(await pullChanges()).toMatchObject(NO_CHANGES);

    await slowConnection.query('ROLLBACK');

    expect(await pullUpsertedIds()).toEqual(['handover-note']);
  });

  it('gets one revision from concurrent requests to two instances', async () => {
    await runSql(`UPDATE authoring.lessons SET title = 'New'`);

    const responses = await Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        requestCatalogue({ instance: index % 2 ? server : secondInstance }),
      ),
    );

    const expectedBody = await pullChanges();
    expect(expectedBody.upserts).toHaveLength(1);
    expect(responses.map(({ body }) => body)).toEqual(Array(30).fill(expectedBody));
  });

  it("cannot cascade into learners' records", async () => {
    const { rows } = await runSql(`
      SELECT conname FROM pg_constraint
      WHERE confrelid::regclass::text ~ '^(authoring\\.|catalogue_)'
        AND conrelid::regclass::text !~ '^(authoring\\.|catalogue_)'`);

    expect(rows).toEqual([]);
  });
});

describe('an invalid item', () => {
  const BREAK_TERM_SQL = `UPDATE authoring.vocab_items SET term = ' ' WHERE id = 'padlock'`;

  it('leaves the last valid version on offer', async () => {
    const { body: expectedBody } = await requestCatalogue({ since: '' });

    await runSql(BREAK_TERM_SQL);

    expect((await requestCatalogue({ since: '' })).body).toEqual(expectedBody);
  });

  it('has its reason in catalogue_validation_errors', async () => {
    await runSql(BREAK_TERM_SQL);
    await pullChanges();

    expect(await listErrors()).toMatchObject([
      { kind: 'vocab_set', id: 'lockout-words', path: 'items[padlock].term' },
    ]);
  });

  it('does not hold back other items', async () => {
    await runSql(`${BREAK_TERM_SQL}; UPDATE authoring.lessons SET title = 'New'`);

    expect(await pullUpsertedIds()).toEqual(['handover-note']);
  });

  it('is published and cleared from the errors once fixed', async () => {
    await runSql(BREAK_TERM_SQL);
    await pullChanges();

    await runSql(`UPDATE authoring.vocab_items SET term = 'lock' WHERE id = 'padlock'`);

    expect(await pullUpsertedIds()).toEqual(['lockout-words']);
    expect(await listErrors()).toEqual([]);
  });
});

describe('a safety rule or synonym group in use', () => {
  const WHERE_RULE = `WHERE id = 'isolation-confirmed'`;

  it.each([
    [`UPDATE authoring.safety_rules SET pattern = '[typo]' ${WHERE_RULE}`, 'isolation-confirmed'],
    [`UPDATE authoring.safety_rules SET pattern = 'isolated' ${WHERE_RULE}`, 'isolation-confirmed'],
    [
      `UPDATE authoring.safety_rules SET detector = 'ai_check' ${WHERE_RULE}`,
      'isolation-confirmed',
    ],
    [`UPDATE authoring.safety_rules SET status = 'draft' ${WHERE_RULE}`, 'isolation-confirmed'],
    [`DELETE FROM authoring.safety_rules ${WHERE_RULE}`, 'isolation-confirmed'],
    ['TRUNCATE authoring.safety_rules CASCADE', 'isolation-confirmed'],
    [`UPDATE authoring.synonym_groups SET phrases = '{isolated}'`, 'isolated'],
    [`UPDATE authoring.synonym_groups SET status = 'draft'`, 'isolated'],
    ['DELETE FROM authoring.synonym_groups', 'isolated'],
    ['DELETE FROM authoring.synonym_groups; DELETE FROM authoring.safety_rules', 'isolated'],
  ])('stays as it was after %s', async (statement, expectedErrorId) => {
    await runSql(statement);

    expect(await pullChanges()).toMatchObject(NO_CHANGES);
    expect((await listErrors()).map(({ id }) => id)).toContain(expectedErrorId);
  });

  it('names the scenario that needs it', async () => {
    await runSql(`DELETE FROM authoring.safety_rules ${WHERE_RULE}`);
    await pullChanges();

    expect(await listErrors()).toMatchObject([
      { message: expect.stringContaining('would break the published scenario "pump-lockout"') },
    ]);
  });

  it('is removed together with its last scenario', async () => {
    await runSql(`DELETE FROM authoring.safety_rules ${WHERE_RULE}`);
    await pullChanges();

    await runSql(`DELETE FROM authoring.scenarios WHERE id = 'pump-lockout'`);

    expect((await pullChanges()).deletions).toMatchObject([
      { id: 'isolation-confirmed' },
      { id: 'pump-lockout' },
    ]);
  });

  it('stays while the edit that stops using it is withheld', async () => {
    await runSql(`
      UPDATE authoring.scenario_nodes SET safety_rule_ids = '{typo}' WHERE id = 'pump-lockout.confirm';
      DELETE FROM authoring.safety_rules ${WHERE_RULE}`);

    expect(await pullChanges()).toMatchObject(NO_CHANGES);
  });

  it('does not hold back a valid change to another rule of the same scenario', async () => {
    await runSql(`
      DELETE FROM authoring.safety_rules ${WHERE_RULE};
      UPDATE authoring.safety_rules SET title = 'New' WHERE id = 'unsafe-shortcut'`);

    expect(await pullUpsertedIds()).toEqual(['unsafe-shortcut']);
  });

  it('is published together with a scenario edit that it needs', async () => {
    await runSql(`
      UPDATE authoring.safety_rules SET pattern = '{unit}', example_values = '{"unit": ["Truck 14"]}'
      WHERE id = 'radio-call-sign'`);
    await pullChanges();

    await runSql(`
      UPDATE authoring.scenario_nodes SET pattern_values = '{"unit": ["Truck 14"]}'
      WHERE id = 'spill-report.call'`);

    expect(await pullUpsertedIds()).toEqual(['radio-call-sign', 'spill-report']);
  });
});

describe('prompt translations', () => {
  const INSERT_SPOKEN_ITEM_SQL = `
    INSERT INTO authoring.placement_items
      (id, status, level, skill, type, prompt, model_answer, expected_facts)
    VALUES ('a1-help', 'published', 'A1', 'speaking', 'free_text', 'Ask for help.', 'Help me.',
      '[["help"]]')`;

  it('are published with a spoken placement item', async () => {
    const translations = { es: { prompt: 'Pide ayuda.' }, pt: { prompt: 'Peça ajuda.' } };
    await runSql(INSERT_SPOKEN_ITEM_SQL);
    await runSql(`UPDATE authoring.placement_items
      SET translations = '${JSON.stringify(translations)}' WHERE id = 'a1-help'`);

    expect((await pullChanges()).upserts).toMatchObject([{ data: { translations } }]);
  });

  it('are optional in the row of a spoken placement item', async () => {
    await runSql(INSERT_SPOKEN_ITEM_SQL);

    expect(await pullUpsertedIds()).toEqual(['a1-help']);
  });

  it('are optional in the rows of a lesson', async () => {
    await runSql(`UPDATE authoring.exercises
      SET translations = translations #- '{es,prompt}' #- '{pt,prompt}'`);

    expect(await pullUpsertedIds()).toEqual(['handover-note']);
  });
});
