import { beforeAll, expect, it } from 'vitest';

import { publishFixtureCatalogue } from '../../../test/catalogue-fixtures';
import { useTestDatabase } from '../../../test/test-database';
import { findAnswerNode, findExercise, findPublishedItems } from './find-published';

const { database } = useTestDatabase();
beforeAll(() => publishFixtureCatalogue(database));

it('lists the published items of a kind', async () => {
  expect(await findPublishedItems(database, 'scenario')).toMatchObject([
    { id: 'pump-lockout' },
    { id: 'spill-report' },
  ]);
});

it('finds an answer node with its scenario and rules', async () => {
  expect(await findAnswerNode(database, 'pump-lockout.confirm')).toMatchObject({
    scenario: { id: 'pump-lockout' },
    node: { id: 'pump-lockout.confirm' },
    safetyRules: [{ id: 'isolation-confirmed' }, { id: 'unsafe-shortcut' }],
  });
});

it.each(['pump-lockout.started', 'unknown'])('finds no answer node for %s', async (nodeId) => {
  expect(await findAnswerNode(database, nodeId)).toBeNull();
});

it('finds an exercise with its lesson', async () => {
  expect(await findExercise(database, 'handover-note.write')).toMatchObject({
    lesson: { id: 'handover-note' },
    exercise: { type: 'free_text' },
  });
});
