import { isNumber } from '../../../text';
import { isClearVerb } from '../../english/verbs';
import { DETERMINERS, FIRST_NAMES, FUNCTION_WORDS } from '../../english/word-classes';
import type { Word } from '../types';
import { hasText, listPrecedingWords, takeLastSegment } from '../words';

const MAX_STEP_LENGTH = 3;

function isCommonNoun({ text }: Word): boolean {
  return (
    !FUNCTION_WORDS.has(text) && !FIRST_NAMES.has(text) && !isNumber(text) && !isClearVerb(text)
  );
}

/** Whether only a noun phrase lies between the word at `index` and the punctuation before it. */
function followsBareNoun(words: readonly Word[], index: number): boolean {
  const step = takeLastSegment(listPrecedingWords(words, index, MAX_STEP_LENGTH));
  const nouns = step.filter(({ text }) => !DETERMINERS.has(text));
  return Boolean(step[0]?.pause) && nouns.length > 0 && nouns.every(isCommonNoun);
}

/** Reads "guard, then start" as "guard first, then start". The inserted word has an empty span. */
export function insertImpliedFirst(words: readonly Word[]): Word[] {
  if (hasText(words, 'first')) return [...words];
  return words.flatMap((word, index) => {
    const next = words[index + 1];
    const isFirstStep =
      next?.text === 'then' && next.pause === 'comma' && followsBareNoun(words, index + 1);
    if (!isFirstStep) return [word];
    return [word, { ...word, text: 'first', start: word.end, pause: null, isHyphenated: false }];
  });
}
