export { areAnswersEquivalent } from './are-answers-equivalent';
export { findPhrase } from './find-phrase';
export { getStem } from './get-stem';
export { normalizeTranscript } from './normalize-transcript';
export { isNumber } from './numbers';
export { createWordSet, getSeparator, getText, type TextSpan, type Token } from './tokens';
