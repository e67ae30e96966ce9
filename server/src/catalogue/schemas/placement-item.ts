import { PLACEMENT_SKILLS } from '@caplamp/domain/common';
import { z } from '@hono/zod-openapi';

import { levelSchema } from './common';
import { questionShape } from './lesson';

export const placementItemSchema = z
  .strictObject({ ...questionShape, level: levelSchema, skill: z.enum(PLACEMENT_SKILLS) })
  .openapi('PlacementItem');
