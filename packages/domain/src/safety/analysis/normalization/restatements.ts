import { getText, isNumber } from '../../../text';
import { listBaseForms, listPresentForms } from '../../english/verbs';
import { DIRECTIONS, FUNCTION_WORDS } from '../../english/word-classes';
import type { Word } from '../types';
import { getLastText, hasWord } from '../words';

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
