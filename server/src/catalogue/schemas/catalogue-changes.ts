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
import { scenarioSchema } from './scenario';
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

function createItemSchema<RuleSchema extends z.ZodObject>(ruleSchema: RuleSchema) {
  return z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('synonym_group'), data: synonymGroupSchema }),
    z.object({ kind: z.literal('safety_rule'), data: ruleSchema }),
    z.object({ kind: z.literal('language_rule'), data: languageRuleSchema }),
    z.object({ kind: z.literal('scenario'), data: scenarioSchema }),
    z.object({ kind: z.literal('vocab_set'), data: vocabSetSchema }),
    z.object({ kind: z.literal('lesson'), data: lessonSchema }),
    z.object({ kind: z.literal('placement_item'), data: placementItemSchema }),
  ]);
}

export const authoredItemSchema = createItemSchema(authoredSafetyRuleSchema);
export const catalogueItemSchema = createItemSchema(safetyRuleSchema).openapi('CatalogueItem');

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
