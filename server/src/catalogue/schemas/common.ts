import { LEVELS, WORK_SETTINGS } from '@caplamp/domain/common';
import { z } from '@hono/zod-openapi';

export const levelSchema = z.enum(LEVELS).openapi('Level');
export const workSettingSchema = z.enum(WORK_SETTINGS).openapi('WorkSetting');

export const contentIdSchema = z
  .string()
  .max(120)
  .regex(/^[a-z0-9]+([._-][a-z0-9]+)*$/, 'Expected lower-case words joined by "-", "_" or "."')
  // Ids become keys of plain objects, and this is the one inherited key that the format allows.
  .refine((id) => id !== 'constructor', 'The id "constructor" is reserved');

export const contentTextSchema = z.string().trim().min(1).max(4000);

export const audioUrlSchema = z
  .url({ protocol: /^https$/ })
  .nullable()
  .default(null);

/** The Spanish and Portuguese text of the English fields named in `shape`. */
export function createTranslationsSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.strictObject({ es: z.strictObject(shape), pt: z.strictObject(shape) });
}

/** The English fields of `shape` together with their `translations`. */
export function addTranslations<Shape extends z.ZodRawShape>(shape: Shape) {
  return { ...shape, translations: createTranslationsSchema(shape) };
}

/** Like `addTranslations`, for fields that can be published in English only. */
export function addOptionalTranslations<Shape extends z.ZodRawShape>(shape: Shape) {
  return { ...shape, translations: createTranslationsSchema(shape).optional() };
}
