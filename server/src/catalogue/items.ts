import type { z } from '@hono/zod-openapi';

import {
  type authoredItemSchema,
  CATALOGUE_ITEM_KINDS,
  catalogueItemSchema,
} from './schemas/catalogue-changes';
import type { lessonSchema } from './schemas/lesson';
import type { placementItemSchema } from './schemas/placement-item';
import type { authoredSafetyRuleSchema, synonymGroupSchema } from './schemas/safety-rule';
import type { scenarioSchema } from './schemas/scenario';
import type { vocabSetSchema } from './schemas/vocabulary';

export type SynonymGroup = z.infer<typeof synonymGroupSchema>;
export type AuthoredSafetyRule = z.infer<typeof authoredSafetyRuleSchema>;
export type Scenario = z.infer<typeof scenarioSchema>;
export type ScenarioNode = Scenario['nodes'][number];
export type AnswerNode = Extract<ScenarioNode, { terminal: false }>;
export type VocabSet = z.infer<typeof vocabSetSchema>;
export type Lesson = z.infer<typeof lessonSchema>;
export type Exercise = Lesson['exercises'][number];
export type PlacementItem = z.infer<typeof placementItemSchema>;

export type ItemKind = (typeof CATALOGUE_ITEM_KINDS)[number];

/** An item as phones receive it. */
export type CatalogueItem = z.infer<typeof catalogueItemSchema>;

/** An item that matches its schema. A safety rule still has its examples. */
export type AuthoredItem = z.infer<typeof authoredItemSchema>;

export interface ItemReference {
  kind: ItemKind;
  id: string;
}

/** An unvalidated item, from a content file or from the authoring tables. */
export interface SourceItem extends ItemReference {
  data: unknown;
}

export function getReferenceKey({ kind, id }: ItemReference): string {
  return `${kind} "${id}"`;
}

export function getItemKey({ kind, data }: AuthoredItem): string {
  return getReferenceKey({ kind, id: data.id });
}

/**
 * Drops what only authors read: a safety rule's examples and the comment lines of its pattern.
 * Parsing also restores the schema's key order, which compresses better than that of `jsonb`.
 */
export function toCatalogueItem(item: AuthoredItem): CatalogueItem {
  const catalogueItem = catalogueItemSchema.parse(item);
  if (catalogueItem.kind !== 'safety_rule') return catalogueItem;
  const { kind, data: rule } = catalogueItem;
  return { kind, data: { ...rule, pattern: rule.pattern.replace(/^#.*\n/gm, '') } };
}

export function getAnswerNodes(scenario: Scenario): AnswerNode[] {
  return scenario.nodes.filter((node) => !node.terminal);
}

/** The distinct ids of each kind in `references`, in the order of `CATALOGUE_ITEM_KINDS`. */
export function groupIdsByKind(references: ItemReference[]): Map<ItemKind, string[]> {
  const idsByKind = new Map<ItemKind, string[]>();
  for (const kind of CATALOGUE_ITEM_KINDS) {
    const ids = references.filter((reference) => reference.kind === kind).map(({ id }) => id);
    if (ids.length > 0) idsByKind.set(kind, [...new Set(ids)]);
  }
  return idsByKind;
}
