import { z } from '@hono/zod-openapi';

import {
  addTranslations,
  audioUrlSchema,
  contentIdSchema,
  contentTextSchema,
  levelSchema,
  workSettingSchema,
} from './common';

const vocabItemSchema = z
  .strictObject({
    id: contentIdSchema,
    term: contentTextSchema,
    ...addTranslations({ definition: contentTextSchema }),
    example: contentTextSchema,
    audioUrl: audioUrlSchema,
    safetyCritical: z.boolean(),
    /** The words that Spanish- and Portuguese-speaking miners use, the most common first. */
    equivalents: z.strictObject({
      es: z.array(contentTextSchema).min(1),
      pt: z.array(contentTextSchema).min(1),
    }),
    regionalVariants: z
      .array(
        z.strictObject({ region: z.enum(['US', 'AU', 'CA', 'UK', 'ZA']), term: contentTextSchema }),
      )
      .default([]),
  })
  .openapi('VocabItem');

export const vocabSetSchema = z
  .strictObject({
    id: contentIdSchema,
    process: contentIdSchema,
    settings: z.array(workSettingSchema).min(1),
    level: levelSchema,
    ...addTranslations({ title: contentTextSchema }),
    items: z.array(vocabItemSchema).min(1).max(100),
  })
  .openapi('VocabSet');
