export { findMostLikelyIntent, matchIntent } from './match-intent';
export { isRepeatRequest, REQUEST_REPEAT_INTENT } from './repeat-request';
export type { IntentNode } from './types';
