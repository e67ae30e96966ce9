import { createWordSet, getText, isNumber } from '../../../text';
import { isIngForm } from '../../english/verbs';
import { FUNCTION_WORDS, NEGATORS } from '../../english/word-classes';
import { hasVerb } from '../clauses/predicates';
import { createPhraseList, hasPhrase, measurePhrase } from '../phrase-lists';
import type { Word } from '../types';
import { getLastText, hasWord, readSegment, takeLastSegment } from '../words';
import {
  findRepeatedOpening,
  findReplacedDirection,
  findReplacedObject,
  findReplacedPhrase,
  findReplacedUnit,
  findReplacedValue,
  isSameStatement,
} from './restatements';

const RETRACTION_PHRASES = `correction, scratch that, cancel that, disregard that, strike that, belay that,
  i take that back, on second thought, on second thoughts, wrong word, what am i saying`;

/** These always retract something. */
const EXPLICIT_MARKERS = createPhraseList(`${RETRACTION_PHRASES}, no wait that is wrong`);
/** These also occur in refusals, so they retract only words that the speaker then restates. */
const RESTART_MARKERS =
  createPhraseList(`i mean, i meant, no wait, wait no, no sorry, sorry no, no no,
  actually no, no actually, make that, my mistake, i am wrong, no hang on, hang on no, no hold on, hold on no`);
/** A marker is a run of these: "no, sorry, I mean". */
const MARKER_PARTS = createPhraseList(`${RETRACTION_PHRASES}, no, sorry, wait, actually, oops,
  excuse me, pardon, i mean, i meant, make that, that is wrong, my mistake, hang on, hold on, oh wait,
  oh hang on, my english, i am wrong`);
const COUNTERMANDS = createWordSet('stop hold leave none neither today now');
const APOLOGIES = createWordSet('sorry oops excuse pardon');
const REPHRASING_VERBS = createWordSet('mean meant');
const CORRECTING_WORDS = new Set([...APOLOGIES, ...REPHRASING_VERBS, 'no']);
const SEQUENCE_WORDS = createWordSet('then first before after');
const ORDER_WORDS = createWordSet('before after');
const AGREEMENT_WORDS = createWordSet('yes yeah yep okay sure alright');
const MAX_RETRACTED_LENGTH = 8;
const MAX_RESTATED_LENGTH = 6;
const MAX_NOUN_PHRASE_LENGTH = 3;

/** The last "no" starts the restatement in "yes, I mean no" and in "no, wait. No firing". */
function isRestatedNo(words: readonly Word[], index: number): boolean {
  const next = words[index + 1];
  const isDeterminer =
    next?.pause === null && (Boolean(words[index]?.pause) || isIngForm(next.text));
  return getText(words, index) === 'no' && (getText(words, index - 1) === 'mean' || isDeterminer);
}

/** "Guard 2, cancel that blast" is an order, and retracts nothing. */
function isCancellationOrder(words: readonly Word[], index: number): boolean {
  const [verb, determiner, noun] = readSegment(words, index, MAX_NOUN_PHRASE_LENGTH);
  const opensOrder = verb?.pause ?? ['and', 'please', 'to'].includes(getText(words, index - 1));
  if (verb?.text !== 'cancel' || !opensOrder || determiner?.text !== 'that' || !noun) return false;
  return !FUNCTION_WORDS.has(noun.text) && !isNumber(noun.text);
}

function readMarker(words: readonly Word[], index: number): Word[] {
  if (isCancellationOrder(words, index)) return [];
  let end = index;
  let length = measurePhrase(words, end, MARKER_PARTS);
  while (length > 0 && end - index < MAX_RETRACTED_LENGTH) {
    end += length;
    length = measurePhrase(words, end, MARKER_PARTS);
  }
  return words.slice(index, end - index > 1 && isRestatedNo(words, end - 1) ? end - 1 : end);
}

/** A decimal, or a number that opens its segment, is not part of a call sign. */
function isMeasurement({ text, pause }: Word): boolean {
  return isNumber(text) && (text.includes('.') || pause === 'comma');
}

function permitsRestart(marker: readonly Word[]): boolean {
  return hasPhrase(marker, EXPLICIT_MARKERS) || hasPhrase(marker, RESTART_MARKERS);
}

/** The suffix of `segment` that `restated` starts again. */
function findRestartedWords(
  segment: readonly Word[],
  marker: readonly Word[],
  restated: readonly Word[],
): Word[] {
  // "After we go in, sorry, before we go in".
  const orderIndex = segment.map((word) => ORDER_WORDS.has(word.text)).lastIndexOf(true);
  if (orderIndex >= 0 && ORDER_WORDS.has(getText(restated, 0))) return segment.slice(orderIndex);
  // "We start and then fit, sorry, we fit and then start".
  const isReordered = [segment, restated].every((words) => hasWord(words, SEQUENCE_WORDS));
  if (!permitsRestart(marker) && !isReordered) return [];
  const restart = findRepeatedOpening(segment, restated);
  const isRephrased = hasPhrase(marker, EXPLICIT_MARKERS) || hasWord(marker, REPHRASING_VERBS);
  // "In the shed, no sorry, the lab".
  const isNounPhrase =
    restated.length <= MAX_NOUN_PHRASE_LENGTH &&
    getText(restated, 0) === 'the' &&
    !hasVerb(restated);
  return isRephrased || isNounPhrase || isSameStatement(restart, restated) ? restart : [];
}

/** The agreement, or the whole statement, that `marker` withdraws: "okay go | no wait stay out". */
function findWithdrawnStatement(said: readonly Word[], marker: readonly Word[]): Word[] {
  const agreementIndex = said.findIndex((word) => AGREEMENT_WORDS.has(word.text));
  if (agreementIndex < 0 && !hasPhrase(marker, EXPLICIT_MARKERS)) return [];
  const statement = agreementIndex < 0 ? takeLastSegment(said) : said.slice(agreementIndex);
  // In unpunctuated speech the call sign precedes the retracted statement and must be kept.
  return statement.slice(statement.map((word) => isNumber(word.text)).lastIndexOf(true, -3) + 1);
}

/** The direction, unit or object at the end of `said` that `restated` replaces with another. */
function findReplacedNoun(
  said: readonly Word[],
  marker: readonly Word[],
  restated: readonly Word[],
): Word[] {
  // The "no" of "Cut the lock? No, the procedure" is a reply.
  const isInSentence = marker[0]?.pause !== 'sentence' && restated[0]?.pause !== 'sentence';
  // A learner's "the medic, no the mechanic" means "not the mechanic".
  const isContrast = marker.length === 1 && getText(marker, 0) === 'no' && !restated[0]?.pause;
  const canReplaceObject = isInSentence && !isContrast && hasWord(marker, CORRECTING_WORDS);
  const candidates = [
    findReplacedDirection(said, restated),
    findReplacedUnit(said, restated),
    canReplaceObject ? findReplacedObject(takeLastSegment(said), restated) : [],
  ];
  return candidates.find((words) => words.length > 0) ?? [];
}

/** "Plant 7. No one" has the pronoun, and does not correct 7 to 1. */
function isNegativePronoun([no, ...rest]: readonly Word[], [one]: readonly Word[]): boolean {
  return (
    no?.text === 'no' && rest.length === 0 && one?.text === '1' && !one.pause && no.pause !== null
  );
}

/** The suffix of `said` that `marker` and the `restated` words withdraw. */
function findRetracted(said: Word[], marker: readonly Word[], restated: readonly Word[]): Word[] {
  if (marker.length === 0 || isNegativePronoun(marker, restated)) return [];
  const noun = findReplacedNoun(said, marker, restated);
  if (noun.length > 0) return noun;
  const canRestart = permitsRestart(marker);
  const value = findReplacedValue(said, restated);
  if (!canRestart && !hasWord(marker, APOLOGIES)) {
    // A bare "no" corrects "bench 15, no, 50", and is a reply in "Refuge 3, no, 4 people".
    const isCorrection =
      restated.length === value.length || value.some(isMeasurement) || getText(value, 0) === 'to';
    return getText(marker, 0) === 'no' && isCorrection ? value : [];
  }
  if (value.length > 0) return value;
  // "We are wiping, sorry, washing".
  if (isIngForm(getLastText(said)) && isIngForm(getText(restated, 0))) return said.slice(-1);
  const segment = takeLastSegment(said);
  const restart = findRestartedWords(segment, marker, restated);
  if (restart.length > 0) return restart;
  const phrase = findReplacedPhrase(segment, restated);
  if (phrase.length > 0 || !canRestart) return phrase;
  return findWithdrawnStatement(said, marker);
}

/** "Drive it, sorry, do not drive it" and "go ahead no stop". */
function isCountermand(
  said: readonly Word[],
  marker: readonly Word[],
  restated: readonly Word[],
): boolean {
  if (getText(marker, 0) === 'no' && COUNTERMANDS.has(getText(restated, 0))) return true;
  return (
    marker.length > 0 &&
    hasWord(restated, NEGATORS) &&
    isSameStatement(takeLastSegment(said.slice(-MAX_RETRACTED_LENGTH)), restated)
  );
}

function markLastSegment(words: Word[]): void {
  const segment = takeLastSegment(words.slice(-MAX_RETRACTED_LENGTH));
  words.splice(
    words.length - segment.length,
    Infinity,
    ...segment.map((word) => ({ ...word, isPossiblyRetracted: true })),
  );
}

/** Removes what the speaker withdrew: "bench 15, correction, bench 50" becomes "bench 50". */
export function applySelfCorrections(words: readonly Word[]): Word[] {
  const output: Word[] = [];
  let nextIndex = 0;
  words.forEach((word, index) => {
    if (index < nextIndex) return;
    const marker = readMarker(words, index);
    const markerEnd = index + marker.length;
    const restated = readSegment(words, markerEnd, MAX_RESTATED_LENGTH);
    const retracted = findRetracted(output.slice(-MAX_RETRACTED_LENGTH), marker, restated);
    if (retracted[0] && restated[0]) {
      output.splice(-retracted.length, Infinity, { ...restated[0], pause: retracted[0].pause });
      nextIndex = markerEnd + 1;
    } else {
      const isRestart =
        hasPhrase(marker, RESTART_MARKERS) || isCountermand(output, marker, restated);
      if (restated[0] && isRestart) markLastSegment(output);
      output.push(word);
    }
  });
  return output;
}
