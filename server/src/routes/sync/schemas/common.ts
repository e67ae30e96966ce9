import { findTextLengthError, MAX_FREE_TEXT_LENGTH } from '@caplamp/domain/common';
import { z } from '@hono/zod-openapi';

export const timestampSchema = z.iso.datetime({ precision: 3 });
export const localDateSchema = z.iso.date();
export const scoreSchema = z.int().min(0).max(100);
export const countSchema = z.int().min(0).max(1_000_000);

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => findTextLengthError(text, maxLength) === null, {
      message: `Expected 1 to ${maxLength} characters`,
    })
    .openapi({ minLength: 1, maxLength });
}

export const freeTextSchema = createTextSchema(MAX_FREE_TEXT_LENGTH);
