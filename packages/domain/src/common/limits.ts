export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_FREE_TEXT_LENGTH = 2000;
export const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_RECORDING_SECONDS = 60;
export const MAX_SYNC_BATCH_SIZE = 100;

export type TextLengthError = 'empty' | 'too_long';

/** Length is the count of Unicode code points after trimming, as in PostgreSQL's `char_length`. */
export function findTextLengthError(text: string, maxLength: number): TextLengthError | null {
  const codePointCount = [...text.trim()].length;
  if (codePointCount === 0) return 'empty';
  return codePointCount > maxLength ? 'too_long' : null;
}
