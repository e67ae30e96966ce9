import { getText } from '../../../text';
import { DETERMINERS, FUNCTION_WORDS } from '../../english/word-classes';
import type { Word } from '../types';

const MAX_NOUN_PHRASE_LENGTH = 4;

/** The word count of the determiner and nouns that open `words` ("the north ramp"), or 0. */
export function measureNounPhrase(words: readonly Word[]): number {
  if (!DETERMINERS.has(getText(words, 0))) return 0;
  const end = words.findIndex(({ text }, index) => index > 0 && FUNCTION_WORDS.has(text));
  const length = end < 0 ? words.length : end;
  return length > 1 && length <= MAX_NOUN_PHRASE_LENGTH ? length : 0;
}
