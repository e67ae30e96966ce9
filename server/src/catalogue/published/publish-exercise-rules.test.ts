import { expect, it } from 'vitest';

import { useCatalogueContext } from '../../../test/catalogue-context';

const { runSql, listErrors, pullChanges } = useCatalogueContext();

const ADD_RULE_SQL = `
  INSERT INTO authoring.safety_rules
    (id, status, code, detector, severity, pattern, title, practice, description, correction_hint,
     translations, example_values, passing_examples, failing_examples)
  SELECT 'start-machine', status, 'start_machine', 'keyword_forbidden', severity,
    'action: start {machine}', title, practice, description, correction_hint, translations,
    '{"machine": ["pump"]}', '{Do not start the pump.}', '{Start the pump.}'
  FROM authoring.safety_rules WHERE id = 'isolation-confirmed';
  UPDATE authoring.exercises
  SET safety_rule_ids = '{start-machine}', pattern_values = '{"machine": ["pump"]}'
  WHERE id = 'handover-note.write'`;

it("publishes an exercise's rules and values", async () => {
  await runSql(ADD_RULE_SQL);

  const lesson = (await pullChanges()).upserts.find(({ kind }) => kind === 'lesson');

  expect(lesson.data.exercises.at(-1)).toMatchObject({
    safetyRuleIds: ['start-machine'],
    values: { machine: ['pump'] },
  });
});

it('keeps a deleted rule that a published lesson lists', async () => {
  await runSql(ADD_RULE_SQL);
  await pullChanges();

  await runSql(`DELETE FROM authoring.safety_rules WHERE id = 'start-machine'`);

  expect((await pullChanges()).deletions).toEqual([]);
});

it.each([
  ['an unsafe model answer', `model_answer = 'Start the pump.'`, 'violates safety rule'],
  ['an unknown rule', `safety_rule_ids = '{typo}'`, 'Safety rule "typo" is missing'],
  ['a missing value', 'pattern_values = NULL', 'machine'],
  ['an ai_check rule', `safety_rule_ids = '{unsafe-shortcut}'`, 'expected keyword_forbidden'],
  ['rules on a gap', `type = 'gap'`, 'safetyRuleIds: Not allowed'],
])('withholds a lesson with %s', async (_name, assignment, expectedError) => {
  await runSql(ADD_RULE_SQL);
  await runSql(`UPDATE authoring.exercises SET ${assignment} WHERE id = 'handover-note.write'`);
  await pullChanges();

  const errors = (await listErrors()).map(({ path, message }) => `${path}: ${message}`);

  expect(errors).toContainEqual(expect.stringContaining(expectedError));
});
