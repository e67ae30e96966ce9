import { getSeparator, getText, isNumber, normalizeTranscript } from '../../../text';
import { AUXILIARIES, DETERMINERS, PREPOSITIONS } from '../../english/word-classes';
import type { Word } from '../types';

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
