/** PostgreSQL refuses NUL and unpaired surrogates. Checks every string inside `value`. */
export function containsUnstorableText(value: unknown): boolean {
  if (typeof value === 'string') return /[\0\p{Surrogate}]/u.test(value);
  if (typeof value !== 'object' || value === null) return false;
  return Object.values(value).some(containsUnstorableText);
}

export const UNSTORABLE_TEXT_MESSAGE = 'Expected text without NUL or unpaired surrogates';
