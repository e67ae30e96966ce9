import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database';
import { cataloguePublishedItems } from '../../db/schema/catalogue';
import { type CatalogueItem, getAnswerNodes, type ItemKind } from '../items';

type ItemDataByKind = { [Item in CatalogueItem as Item['kind']]: Item['data'] };

async function selectItemData<Kind extends ItemKind>(
  database: Queryable,
  kind: Kind,
  condition: SQL | undefined,
): Promise<ItemDataByKind[Kind][]> {
  const { rows } = await database.execute<{ data: ItemDataByKind[Kind] }>(sql`
    SELECT item -> 'data' AS data FROM ${cataloguePublishedItems}
    WHERE item IS NOT NULL AND ${and(eq(cataloguePublishedItems.kind, kind), condition)}
    ORDER BY item_id`);
  return rows.map(({ data }) => data);
}

function matchData(fragment: object): SQL {
  return sql`${cataloguePublishedItems.item} @> ${JSON.stringify({ data: fragment })}`;
}

/** The published items of `kind`: those with the given `ids`, or all. */
export function findPublishedItems<Kind extends ItemKind>(
  database: Queryable,
  kind: Kind,
  ids?: string[],
) {
  return selectItemData(database, kind, ids && inArray(cataloguePublishedItems.id, ids));
}

export async function findAnswerNode(database: Queryable, nodeId: string) {
  const condition = matchData({ nodes: [{ id: nodeId }] });
  const [scenario] = await selectItemData(database, 'scenario', condition);
  const node = scenario && getAnswerNodes(scenario).find(({ id }) => id === nodeId);
  if (!scenario || !node) return null;

  const safetyRules = await findPublishedItems(database, 'safety_rule', node.safetyRuleIds);
  return { scenario, node, safetyRules };
}

export async function findExercise(database: Queryable, exerciseId: string) {
  const condition = matchData({ exercises: [{ id: exerciseId }] });
  const [lesson] = await selectItemData(database, 'lesson', condition);
  const exercise = lesson?.exercises.find(({ id }) => id === exerciseId);
  return lesson && exercise ? { lesson, exercise } : null;
}
