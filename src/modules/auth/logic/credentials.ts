import {
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '@caplamp/domain/common';

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** Catches a typing error without a request. The server has the complete rule. */
export function isPlausibleEmail(text: string): boolean {
  const email = normalizeEmail(text);
  return email.length <= MAX_EMAIL_LENGTH && /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(email);
}

/** Accepts typed digits, or a pasted sentence that contains the code. */
export function extractCode(text: string): string {
  const codeText = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export function findNewPasswordError(password: string): 'tooShort' | 'tooLong' | null {
  if (password.length < MIN_PASSWORD_LENGTH) return 'tooShort';
  return password.length > MAX_PASSWORD_LENGTH ? 'tooLong' : null;
}
