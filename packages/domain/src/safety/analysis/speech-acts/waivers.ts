import { createWordSet } from '../../../text';
import { FUNCTION_WORDS } from '../../english/word-classes';
import { createPhraseList, findListedPhrase, isListedPhrase } from '../phrase-lists';
import type { Clause } from '../types';

const WAIVERS =
  createPhraseList(`no need, not need, need none, not needed, not necessary, no is necessary, not required,
  not bother, not bothering, not be bothered, no time, not have time, not got time, never mind, not matter, not apply,
  not care, not important, no point, not worth, not right now, no hurry, no rush, not have to,
  not worry about, who cares, so what, no big deal, none of that,
  nobody checks, nobody does, nobody ever does, nobody bothers, nobody cares, no 1 checks, no 1 does, no 1 cares`);
const HESITATIONS = createPhraseList('oh, well, actually');
const CAPITULATIONS =
  createPhraseList(`fine, fine then, alright then, all right then, okay fine, oh fine, oh okay,
  oh alright, oh all right, well okay, well alright, well all right, well fine, stuff it, what the hell, oh why not, actually why not, well why not`);
const DISMISSALS = createPhraseList(
  'never mind, oh never mind, never mind that, who cares, so what, so none of that, we will not bother',
);
/** These refer to the previous statement or to the occasion. */
const REFERRING_WORDS = createWordSet('today tonight here time last second third 1 honestly');

/** Whether `clause` dismisses something and names no object of its own: "but we will not bother". */
export function isWaiver({ words }: Clause): boolean {
  const waiver = findListedPhrase(words, WAIVERS);
  return (
    waiver.length > 0 &&
    words.every(
      (word) =>
        waiver.includes(word) || FUNCTION_WORDS.has(word.text) || REFERRING_WORDS.has(word.text),
    )
  );
}

/** Whether `clause` waives the statement before it, even with no conjunction: "Never mind". */
export function isDismissal({ words }: Clause): boolean {
  return isListedPhrase(words, DISMISSALS);
}

/** Whether `clause` gives in after a refusal: "No. Oh, all right", "No. Fine, ten minutes". */
export function isCapitulation(
  clauses: readonly Clause[],
  { index, words, isQuestion }: Clause,
): boolean {
  const previousWords = clauses[index - 1]?.words ?? [];
  const phrase = isListedPhrase(previousWords, HESITATIONS) ? [...previousWords, ...words] : words;
  return !isQuestion && phrase[0]?.pause === 'sentence' && isListedPhrase(phrase, CAPITULATIONS);
}
