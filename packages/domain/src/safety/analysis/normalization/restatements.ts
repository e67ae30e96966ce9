import { createWordSet, getText, isNumber } from '../../../text';
import { listBaseForms, listPresentForms } from '../../english/verbs';
import { DIRECTIONS, FUNCTION_WORDS, NEGATORS } from '../../english/word-classes';
import { measureNounPhrase } from '../clauses/measure-noun-phrase';
import { hasVerb } from '../clauses/predicates';
import type { Word } from '../types';
import { getLastText, hasWord, listPrecedingWords } from '../words';

const TIME_UNITS = createWordSet('second seconds minute minutes hour hours');
/** A learner's statement may have no verb: "the guard not on", "the cleaner inside". */
const PHRASE_CONTINUATIONS = new Set([...NEGATORS, ...createWordSet('still off inside under')]);
const MAX_VERB_GROUP_LENGTH = 3;

/** The retracted words of "bench 15, sorry, bench 50" and of "18 ppm, sorry, 80". */
export function findReplacedValue(said: readonly Word[], restated: readonly Word[]): Word[] {
  const restatedIndex = restated.slice(0, 4).findIndex((word) => isNumber(word.text));
  const lastIndex = said.map((word) => isNumber(word.text)).lastIndexOf(true);
  if (restatedIndex < 0 || lastIndex < 0 || said.length - lastIndex > 3) return [];
  const isTime =
    isNumber(getText(said, lastIndex - 1)) && isNumber(getText(restated, restatedIndex + 1));
  const saidIndex = isTime ? lastIndex - 1 : lastIndex;
  const label = getText(restated, restatedIndex - 1);
  if (restatedIndex > 0 && label !== getText(said, saidIndex - 1)) return [];
  return said.slice(restatedIndex > 0 ? saidIndex - 1 : saidIndex);
}

/** The retracted words of "the south, sorry, the north ramp". */
export function findReplacedDirection(said: readonly Word[], restated: readonly Word[]): Word[] {
  const index = restated.slice(0, 3).findIndex((word) => DIRECTIONS.has(word.text));
  if (index < 0 || !DIRECTIONS.has(getLastText(said))) return [];
  const retracted = said.slice(-1 - index);
  return index === 0 || getText(retracted, 0) === getText(restated, 0) ? retracted : [];
}

/** The retracted words of "east dump, sorry, west dump": both phrases end with the same word. */
export function findReplacedPhrase(segment: readonly Word[], restated: readonly Word[]): Word[] {
  const lastText = getLastText(segment);
  const isRestated = restated.slice(1, 4).some((word) => word.text === lastText);
  return isRestated && !FUNCTION_WORDS.has(lastText) ? segment.slice(-2) : [];
}

/** The retracted unit of "15 seconds, sorry, minutes". */
export function findReplacedUnit(said: readonly Word[], restated: readonly Word[]): Word[] {
  const isUnit = [getLastText(said), getText(restated, 0)].every((text) => TIME_UNITS.has(text));
  return isUnit ? said.slice(-1) : [];
}

/** The retracted object of "I call the mechanic, sorry, the medic". */
export function findReplacedObject(segment: readonly Word[], restated: readonly Word[]): Word[] {
  const index = segment.map(({ text }) => FUNCTION_WORDS.has(text)).lastIndexOf(true);
  const object = segment.slice(index);
  if (index < 1 || measureNounPhrase(object) !== object.length) return [];
  const restatedLength = measureNounPhrase(restated);
  const isSubject = hasVerb(restated.slice(0, restatedLength + 1));
  // "I cannot start the belt, sorry, the guard first" gives a reason.
  const isRefusal = hasWord(listPrecedingWords(segment, index, MAX_VERB_GROUP_LENGTH), NEGATORS);
  const isComplete = !PHRASE_CONTINUATIONS.has(getText(restated, restatedLength));
  return restatedLength > 0 && isComplete && !isSubject && !isRefusal ? object : [];
}

/** The retracted words of "I will put, I mean, I have put": both start with the same word. */
export function findRepeatedOpening(segment: readonly Word[], restated: readonly Word[]): Word[] {
  const index = segment.map((word) => word.text).lastIndexOf(getText(restated, 0));
  return index < 0 ? [] : segment.slice(index);
}

export function isSameStatement(retracted: readonly Word[], restated: readonly Word[]): boolean {
  const contentTexts = retracted
    .map((word) => word.text)
    .filter((text) => !FUNCTION_WORDS.has(text))
    .flatMap((text) => [...listBaseForms(text), ...listPresentForms(text)]);
  return contentTexts.length === 0 || hasWord(restated, new Set(contentTexts));
}
