import { createWordSet, getText, isNumber } from '../../../text';
import { COMMON_WORDS } from '../../english/common-words';
import { isBaseVerb, isKnownPastForm, listBaseForms, STATIVE_VERBS } from '../../english/verbs';
import { FIRST_NAMES, FUNCTION_WORDS } from '../../english/word-classes';
import type { Word } from '../types';

const MIN_TEXT_LENGTH = 3;
const MIN_TARGET_LENGTH = 5;
/** Below this length, one substituted letter usually gives another real word. */
const MIN_SUBSTITUTION_LENGTH = 8;
const MIN_SIMILAR_SUBSTITUTION_LENGTH = 5;
const SIMILAR_LETTERS = ['aeiouy', 'ckq', 'csz', 'gj', 'mn', 'bv'];
const MIN_RESPELLING_LENGTH = 7;
const MAX_SPELLED_LENGTH = 4;
const MIN_JOINED_LENGTH = 4;
/** These decide a scope or a stance, so they are corrected whether or not a pattern has them. */
const SCOPE_WORDS =
  createWordSet(`negative never nobody nothing without before because dangerous possible
  impossible necessary allowed permitted prohibited forbidden possibly probably someone somebody everyone
  everybody already correction affirmative`);

/** Whether `text` is `target` with two adjacent letters swapped, after the first. */
export function isTransposition(text: string, target: string): boolean {
  if (text.length !== target.length) return false;
  const index = [...text].findIndex((letter, position) => letter !== target[position]);
  const swapped = target.charAt(index + 1) + target.charAt(index) + target.slice(index + 2);
  return index > 0 && text.slice(index) === swapped;
}

function isTypoOf(text: string, target: string): boolean {
  const lengthDifference = text.length - target.length;
  if (Math.abs(lengthDifference) > 1 || text[0] !== target[0]) return false;
  let index = 1;
  while (index < text.length && text[index] === target[index]) index += 1;
  const rest = text.slice(index);
  const targetRest = target.slice(index);
  if (isTransposition(text, target)) return true;
  // A final "d" or "r" changes the meaning: isolate and isolated, drive and driver.
  const changesSuffix = /^[dr]?$/.test(rest) && /^[dr]?$/.test(targetRest);
  if (target.length < MIN_TARGET_LENGTH || changesSuffix) return false;
  if (lengthDifference > 0) return rest.slice(1) === targetRest;
  if (lengthDifference < 0) return rest === targetRest.slice(1);
  const soundsAlike = SIMILAR_LETTERS.some(
    (letters) => letters.includes(rest.charAt(0)) && letters.includes(targetRest.charAt(0)),
  );
  const minLength = soundsAlike ? MIN_SIMILAR_SUBSTITUTION_LENGTH : MIN_SUBSTITUTION_LENGTH;
  return target.length >= minLength && rest.slice(1) === targetRest.slice(1);
}

/** Learners confuse the vowels and double letters of long words: "vehical", "baricaided". */
function hasSameConsonants(text: string, target: string): boolean {
  const getConsonants = (word: string) => word.replace(/(.)\1/g, '$1').replace(/[aeiouy]/g, '');
  return (
    target.length >= MIN_RESPELLING_LENGTH &&
    Math.abs(text.length - target.length) <= 2 &&
    text.startsWith(target.slice(0, 3)) &&
    getConsonants(text) === getConsonants(target)
  );
}

/** Spanish and Portuguese spell these sounds with other letters: "atmosfere", "isolacion". */
function getPhoneticKey(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/([tw])h/g, '$1')
    .replace(/(t|c|s|sh)i?on$/, 'tion')
    .replace(/ck|k|q/g, 'c')
    .replace(/y|ee|ea/g, 'i')
    .replace(/z/g, 's')
    .replace(/(.)\1/g, '$1')
    .replace(/e$/, '');
}

/** A short word with one letter doubled or omitted: "cabb", "lok". */
function isShortTypoOf(text: string, target: string): boolean {
  if (target.length >= MIN_TARGET_LENGTH || target.length < MIN_TEXT_LENGTH) return false;
  return (
    text.replace(/(.)\1/, '$1') === target ||
    [1, 2, 3].some((index) => target.slice(0, index) + target.slice(index + 1) === text)
  );
}

function isKnownWord(text: string, vocabulary: ReadonlySet<string>): boolean {
  return listBaseForms(text).some(
    (form) =>
      vocabulary.has(form) ||
      FUNCTION_WORDS.has(form) ||
      COMMON_WORDS.has(form) ||
      FIRST_NAMES.has(form) ||
      SCOPE_WORDS.has(form) ||
      isKnownPastForm(form) ||
      STATIVE_VERBS.has(form) ||
      isBaseVerb(form),
  );
}

function correctWord(text: string, vocabulary: ReadonlySet<string>): string {
  if (text.length < MIN_TEXT_LENGTH || isNumber(text) || isKnownWord(text, vocabulary)) return text;
  if (text.endsWith('in') && isKnownWord(`${text}g`, vocabulary)) return `${text}g`;
  // Spanish and Portuguese speakers put a vowel before an initial "st" or "sl": "estay".
  if (/^[ei]s[lmpt]/.test(text) && isKnownWord(text.slice(1), vocabulary)) return text.slice(1);
  const suffix = /(ng|ig|ign)$/.test(text) ? 'ing' : 's';
  const targets = [...vocabulary, ...SCOPE_WORDS].filter((target) => target[0] === text[0]);
  for (const target of targets) {
    if (isTypoOf(text, target)) return target;
    const inflected = (suffix === 'ing' ? target.replace(/e$/, '') : target) + suffix;
    // "East" and "fist" are not misspellings of "eats" and "fits".
    if (isTransposition(text, inflected) && !text.endsWith('st')) return inflected;
    if (target.length >= 4 && (suffix === 'ing' || text.endsWith('s')) && isTypoOf(text, inflected))
      return inflected;
  }
  const phoneticKey = getPhoneticKey(text);
  return (
    targets.find((target) => isShortTypoOf(text, target) || hasSameConsonants(text, target)) ??
    targets.find(
      (target) => target.length >= MIN_TARGET_LENGTH && getPhoneticKey(target) === phoneticKey,
    ) ??
    [...FUNCTION_WORDS].find((target) => isTransposition(text, target)) ??
    text
  );
}

/** Joins an abbreviation that was spelled out: "c o" becomes "co". */
function joinSpelledLetters(words: readonly Word[], vocabulary: ReadonlySet<string>): Word[] {
  const output: Word[] = [];
  let nextIndex = 0;
  words.forEach((word, index) => {
    if (index < nextIndex) return;
    let joined = word;
    let letters = '';
    for (let end = index; end < index + MAX_SPELLED_LENGTH; end += 1) {
      const letter = words[end];
      if (!letter || !/^[a-z]$/.test(getText(words, end))) break;
      letters += letter.text;
      if (!vocabulary.has(letters)) continue;
      joined = { ...word, text: letters, end: letter.end };
      nextIndex = end + 1;
    }
    output.push(joined);
  });
  return output;
}

/** Separates two pattern words that were typed with no space: "lockedout", "northramp". */
function splitJoinedWord(word: Word, vocabulary: ReadonlySet<string>): Word[] {
  if (isKnownWord(word.text, vocabulary)) return [word];
  const isContentWord = (text: string) =>
    text.length >= MIN_JOINED_LENGTH && !FUNCTION_WORDS.has(text);
  const head = [...vocabulary].find((text) => {
    if (!word.text.startsWith(text) || !isContentWord(text)) return false;
    const tail = word.text.slice(text.length);
    return vocabulary.has(tail) && (isContentWord(tail) || ['out', 'off'].includes(tail));
  });
  if (!head) return [word];
  return [
    { ...word, text: head },
    { ...word, text: word.text.slice(head.length), pause: null },
  ];
}

/** Replaces each unknown word with the word of `vocabulary` that is one edit away. */
export function correctTypos(words: readonly Word[], vocabulary: ReadonlySet<string>): Word[] {
  return joinSpelledLetters(words, vocabulary).flatMap((word) =>
    splitJoinedWord({ ...word, text: correctWord(word.text, vocabulary) }, vocabulary),
  );
}
