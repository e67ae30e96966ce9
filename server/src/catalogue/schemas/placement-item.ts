import { PLACEMENT_SKILLS } from '@caplamp/domain/common';
import { z } from '@hono/zod-openapi';

import { contentTextSchema, createTranslationsSchema, levelSchema } from './common';
import { questionShape } from './lesson';

export const placementItemSchema = z
  .strictObject({
    ...questionShape,
    level: levelSchema,
    skill: z.enum(PLACEMENT_SKILLS),
    /** For `free_text`. The other types test the comprehension of the English prompt. */
    translations: createTranslationsSchema({ prompt: contentTextSchema }).optional(),
  })
  .openapi('PlacementItem');
