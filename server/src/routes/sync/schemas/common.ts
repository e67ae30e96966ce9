import { findTextLengthError, MAX_FREE_TEXT_LENGTH } from '@caplamp/domain/common';
import { z } from '@hono/zod-openapi';

/** The date of a clock that was reset, west of Greenwich. PostgreSQL refuses the year 0000. */
const MIN_DATE = '1969-12-31';
const minDateCheck = z.refine<string>((date) => date >= MIN_DATE, `Expected ${MIN_DATE} or later`);

export const timestampSchema = z.iso.datetime({ precision: 3 }).check(minDateCheck);
export const localDateSchema = z.iso.date().check(minDateCheck);
/** PostgreSQL returns UUIDs in lower case, and ids are compared as strings. */
export const clientIdSchema = z.uuid().regex(/^[^A-Z]*$/, 'Expected lower case');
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
