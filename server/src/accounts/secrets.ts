import { SIGN_IN_CODE_LENGTH } from '@caplamp/domain/common';
import { createHash, randomBytes, randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

export function generateToken(): string {
  return randomBytes(32).toString('hex');
}

export function isWellFormedToken(token: string): boolean {
  return /^[0-9a-f]{64}$/.test(token);
}

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function calculateSha256(value: string): string {
  return createHash('sha256').update(value).digest('base64url');
}

/**
 * Argon2id, for secrets with little entropy: passwords and codes. Normalization makes "ñ" the same
 * on every keyboard.
 */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'));
}

/** Takes as long without `secretHash` as with it, so timing does not reveal an account. */
export async function verifySecret(
  secretHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (secretHash) return verify(secretHash, secret.normalize('NFKC'));
  await hashSecret(secret);
  return false;
}
