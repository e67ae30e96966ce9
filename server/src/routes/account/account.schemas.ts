import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@caplamp/domain/common';
import { z } from '@hono/zod-openapi';

export const accountSchema = z
  .object({ id: z.uuid(), email: z.email(), hasPassword: z.boolean() })
  .openapi('Account');

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** A password that is too short is a wrong password here, not an invalid request. */
export const enteredPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
