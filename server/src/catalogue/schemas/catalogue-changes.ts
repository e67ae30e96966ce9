import { z } from '@hono/zod-openapi';

import { contentIdSchema } from './common';
import { lessonSchema } from './lesson';
import { placementItemSchema } from './placement-item';
import {
  authoredSafetyRuleSchema,
  languageRuleSchema,
  safetyRuleSchema,
  synonymGroupSchema,
} from './safety-rule';
import { authoredScenarioSchema, scenarioSchema } from './scenario';
import { vocabSetSchema } from './vocabulary';

/** A kind comes before the kinds that depend on it. */
export const CATALOGUE_ITEM_KINDS = [
  'synonym_group',
  'safety_rule',
  'language_rule',
  'scenario',
  'vocab_set',
  'lesson',
  'placement_item',
] as const;

function createItemSchema<Rule extends z.ZodObject, Scenario extends z.ZodObject>(schemas: {
  rule: Rule;
  scenario: Scenario;
}) {
  return z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('synonym_group'), data: synonymGroupSchema }),
    z.object({ kind: z.literal('safety_rule'), data: schemas.rule }),
    z.object({ kind: z.literal('language_rule'), data: languageRuleSchema }),
    z.object({ kind: z.literal('scenario'), data: schemas.scenario }),
    z.object({ kind: z.literal('vocab_set'), data: vocabSetSchema }),
    z.object({ kind: z.literal('lesson'), data: lessonSchema }),
    z.object({ kind: z.literal('placement_item'), data: placementItemSchema }),
  ]);
}

export const authoredItemSchema = createItemSchema({
  rule: authoredSafetyRuleSchema,
  scenario: authoredScenarioSchema,
});
export const catalogueItemSchema = createItemSchema({
  rule: safetyRuleSchema,
  scenario: scenarioSchema,
}).openapi('CatalogueItem');

export const catalogueChangesSchema = z
  .object({
    upserts: z.array(catalogueItemSchema),
    deletions: z.array(z.object({ kind: z.enum(CATALOGUE_ITEM_KINDS), id: contentIdSchema })),
    /** True when `upserts` is the whole catalogue, which replaces the phone's copy. */
    isSnapshot: z.boolean(),
    /** The `since` parameter of the next request. */
    cursor: z.string(),
  })
  .openapi('CatalogueChanges');
