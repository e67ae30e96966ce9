import {
  getSeparator,
  getText,
  isNumber,
  normalizeTranscript,
  type TextSpan,
  type Token,
} from '../../text';
import { AUXILIARIES, DETERMINERS, PREPOSITIONS } from '../english/word-classes';

export interface Word extends Token {
  /** The punctuation before the word. */
  pause: 'comma' | 'sentence' | null;
  isHyphenated: boolean;
  isBeforeQuestionMark: boolean;
  isInQuotationMarks: boolean;
  /** The speaker may have withdrawn the word, so it cannot violate a forbidden rule. */
  isPossiblyRetracted: boolean;
}

const SPELLING_VARIANTS = new Map([
  ['ok', 'okay'],
  ['okey', 'okay'],
  ['till', 'until'],
  ['til', 'until'],
  ['u', 'you'],
  ['ya', 'you'],
  ['pls', 'please'],
  ['plz', 'please'],
  ['em', 'them'],
  ['thru', 'through'],
  ['befor', 'before'],
  ['untill', 'until'],
  ['whit', 'with'],
  ['whitout', 'without'],
  ['witout', 'without'],
  ['sory', 'sorry'],
  ['tho', 'though'],
  ['ovr', 'over'],
  ['overr', 'over'],
  ['nto', 'not'],
  ['nao', 'no'],
  ['dnt', 'not'],
  ['dotn', 'not'],
  ['donot', 'not'],
  ['cnat', 'not'],
  ['canot', 'not'],
  ['dnot', 'not'],
  ['catn', 'not'],
  ['wnot', 'not'],
  ['wotn', 'not'],
  ['dosent', 'not'],
  ['dosnt', 'not'],
  ['dident', 'not'],
  ['oer', 'over'],
  ['frist', 'first'],
  ['coz', 'because'],
  ['cuz', 'because'],
  ['wil', 'will'],
  ['rd', 'road'],
  ['lvl', 'level'],
  ['hdg', 'heading'],
  ['whilst', 'while'],
  ['ober', 'over'],
  ['ouver', 'over'],
  ['noo', 'no'],
  ['nooo', 'no'],
  ['maibe', 'maybe'],
  ['tink', 'think'],
  ['maked', 'made'],
  ['doed', 'did'],
]);

/** Speech recognition writes these nouns for the words that follow an auxiliary: "do knot", "will weight". */
const HOMOPHONES = new Map([
  ['knot', 'not'],
  ['weight', 'wait'],
]);

function getStandardSpelling(text: string, previousText: string): string {
  const homophone = AUXILIARIES.has(previousText) ? HOMOPHONES.get(text) : undefined;
  return homophone ?? SPELLING_VARIANTS.get(text) ?? text;
}

/** A filler after one of these interrupts a phrase: "I could, uh, go". */
const INCOMPLETE_ENDINGS = new Set([...AUXILIARIES, ...DETERMINERS, ...PREPOSITIONS, 'not']);

function classifyPause(separator: string, previousText: string): Word['pause'] {
  const isHesitation = /[a-z]/i.test(separator) && INCOMPLETE_ENDINGS.has(previousText);
  if (isHesitation || (separator === ':' && isNumber(previousText))) return null;
  const isAbbreviation = /^[a-z]$/.test(previousText);
  if (/[!?;]/.test(separator) || (separator.includes('.') && !isAbbreviation)) return 'sentence';
  return /[.,:()–—…+]|\s-|-\s/.test(separator) && separator !== '.' ? 'comma' : null;
}

/** The "No." of "mill No. 2". */
function isNumberSign(words: readonly Word[], index: number): boolean {
  return (
    getText(words, index) === 'no' &&
    !words[index]?.pause &&
    !isNumber(getText(words, index - 1)) &&
    words[index + 1]?.pause === 'sentence' &&
    isNumber(getText(words, index + 1))
  );
}

/** The normalized tokens of `transcript`, with the punctuation around each. */
export function readWords(transcript: string): Word[] {
  const tokens = normalizeTranscript(transcript);
  let quotationMarkCount = 0;
  const words = tokens.map((token, index): Word => {
    const separator = getSeparator(transcript, tokens, index);
    quotationMarkCount += separator.match(/["“”]/g)?.length ?? 0;
    return {
      start: token.start,
      end: token.end,
      text: getStandardSpelling(token.text, getText(tokens, index - 1)),
      pause: index === 0 ? 'sentence' : classifyPause(separator, getText(tokens, index - 1)),
      isHyphenated: separator === '-',
      isInQuotationMarks: quotationMarkCount % 2 === 1,
      isPossiblyRetracted: false,
      isBeforeQuestionMark: getSeparator(transcript, tokens, index + 1).includes('?'),
    };
  });
  return words.map((word, index) => {
    if (isNumberSign(words, index)) return { ...word, text: 'number' };
    return isNumberSign(words, index - 1) ? { ...word, pause: null } : word;
  });
}

export type PhraseList = readonly (readonly string[])[];

/** Longer phrases come first, so that the longest one matches. */
export function createPhraseList(commaSeparatedPhrases: string): PhraseList {
  return commaSeparatedPhrases
    .split(',')
    .map((phrase) => phrase.trim().split(/\s+/))
    .sort((first, second) => second.length - first.length);
}

/** The word count of the phrase that starts at `index`, or 0 when none does. */
export function measurePhrase(words: readonly Token[], index: number, phrases: PhraseList): number {
  const firstText = getText(words, index);
  const phrase = phrases.find(
    (texts) =>
      texts[0] === firstText &&
      texts.every((text, offset) => getText(words, index + offset) === text),
  );
  return phrase?.length ?? 0;
}

/** The words of the first phrase that occurs in `words`, or an empty array. */
export function findListedPhrase<T extends Token>(words: readonly T[], phrases: PhraseList): T[] {
  const index = words.findIndex((_, start) => measurePhrase(words, start, phrases) > 0);
  return index < 0 ? [] : words.slice(index, index + measurePhrase(words, index, phrases));
}

export function hasPhrase(words: readonly Token[], phrases: PhraseList): boolean {
  return findListedPhrase(words, phrases).length > 0;
}

/** Whether `words` are exactly one of `phrases`. */
export function isListedPhrase(words: readonly Token[], phrases: PhraseList): boolean {
  return words.length > 0 && measurePhrase(words, 0, phrases) === words.length;
}

export function hasWord(words: readonly Token[], texts: ReadonlySet<string>): boolean {
  return words.some((word) => texts.has(word.text));
}

/** Whether the writer uses punctuation, so that its absence at one position is meaningful. */
export function isPunctuated(words: readonly Word[]): boolean {
  return words.some((word, index) => index > 0 && word.pause !== null);
}

export function getSpan(words: readonly TextSpan[]): TextSpan | null {
  if (words.length === 0) return null;
  return {
    start: Math.min(...words.map((word) => word.start)),
    end: Math.max(...words.map((word) => word.end)),
  };
}

/** The words from `index` to the next punctuation mark, at most `maxLength` of them. */
export function readSegment(words: readonly Word[], index: number, maxLength: number): Word[] {
  const segment = words.slice(index, index + maxLength);
  const end = segment.findIndex((word, offset) => offset > 0 && word.pause !== null);
  return end < 0 ? segment : segment.slice(0, end);
}
