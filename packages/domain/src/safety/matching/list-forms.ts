import { createWordSet, getText } from '../../text';
import type { Answer, ScopedWord } from '../analysis/types';
import {
  isBaseVerb,
  listBaseForms,
  listPresentForms,
  listRegularPastForms,
} from '../english/verbs';
import { FIRST_NAMES } from '../english/word-classes';

const NOT_EQUIVALENTS = createWordSet('no never hardly barely');
const PASSIVE_AUXILIARIES = createWordSet('be being get gets getting');

/** The pattern words that a word of `answer` matches. */
export function listForms(
  { text, index, negation, clause }: ScopedWord,
  { words }: Answer,
): string[] {
  const previous = getText(words, index - 1);
  if (NOT_EQUIVALENTS.has(text) && words[index + 1]?.negation) return [text, 'not'];
  // "Nothing gets fired" and "I have not fired, and I will not" rule out firing.
  if (negation && (PASSIVE_AUXILIARIES.has(previous) || clause.isRejected))
    return [...listBaseForms(text), ...listPresentForms(text)];
  // "Ben's lock" has lost its apostrophe.
  if (text.endsWith('s') && FIRST_NAMES.has(text.slice(0, -1)))
    return [...listBaseForms(text), 'their'];
  // "I did isolate it" and "I did not isolate it for fun" mean "I isolated it".
  const auxiliary = previous === 'not' && !negation ? getText(words, index - 2) : previous;
  if (auxiliary === 'did' && isBaseVerb(text)) return [text, ...listRegularPastForms(text)];
  return listBaseForms(text);
}
