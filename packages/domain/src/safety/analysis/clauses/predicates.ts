import { createWordSet, getText, isNumber } from '../../../text';
import {
  isBaseVerb,
  isClearVerb,
  isIngForm,
  isPastForm,
  isPossibleVerb,
  NOUN_VERBS,
  VERBS,
} from '../../english/verbs';
import {
  ADVERBS,
  AUXILIARIES,
  BE_FORMS,
  DETERMINERS,
  FUNCTION_WORDS,
  INFINITIVE_ADJECTIVES,
  INTERJECTIONS,
  MODALS,
  NEGATORS,
  PAST_BE_FORMS,
  PERSONAL_PRONOUNS,
  PREPOSITIONS,
  SPEAKER_PRONOUNS,
  startsObject,
  SUBJECT_PRONOUNS,
} from '../../english/word-classes';
import type { Word } from '../types';
import { getLastText, hasWord } from '../words';
import { CAUSATIVE_VERBS } from './subjects';

/** A verb after one of these belongs to the same clause. */
const GOVERNING_WORDS = new Set([
  ...AUXILIARIES,
  ...BE_FORMS,
  ...NEGATORS,
  ...DETERMINERS,
  ...PREPOSITIONS,
  ...INFINITIVE_ADJECTIVES,
  ...createWordSet('and or go come try dare rather than who gets getting more'),
]);
const SUBJECT_WORDS = new Set([
  ...SUBJECT_PRONOUNS,
  ...createWordSet('you someone somebody anyone anybody everyone everybody'),
]);
const STATE_WORDS = createWordSet('clear safe ready yet');

export function hasVerb(clause: readonly Word[]): boolean {
  return clause.some(({ text }, index) => {
    const previous = getText(clause, index - 1);
    if (AUXILIARIES.has(text)) return true;
    if (PERSONAL_PRONOUNS.has(previous) || NEGATORS.has(previous)) {
      const isThirdPerson = PERSONAL_PRONOUNS.has(previous) && text.endsWith('s');
      return isPossibleVerb(text) || isThirdPerson || STATE_WORDS.has(text);
    }
    return !DETERMINERS.has(previous) && (isClearVerb(text) || isVerbAt(clause, index));
  });
}

export function isPastTense(clause: readonly Word[]): boolean {
  return clause.some(
    ({ text }, index) =>
      PAST_BE_FORMS.has(text) ||
      (SPEAKER_PRONOUNS.has(text) && isPastForm(getText(clause, index + 1))),
  );
}

export function isVerbAt(words: readonly Word[], index: number): boolean {
  const next = getText(words, index + 1);
  const hasObject = startsObject(next);
  return VERBS.has(getText(words, index)) || (NOUN_VERBS.has(getText(words, index)) && hasObject);
}

/** The "can the team" of "can the team go out". "Did the belt" needs a question mark to show it. */
function isInvertedSubject(words: readonly Word[], isAsked: boolean): boolean {
  return (
    (isAsked ? AUXILIARIES : MODALS).has(getText(words, 0)) &&
    words
      .slice(1)
      .every(({ text }) => !VERBS.has(text) && (DETERMINERS.has(text) || !FUNCTION_WORDS.has(text)))
  );
}

function endsWithSubject(words: readonly Word[], rest: readonly Word[]): boolean {
  if (isInvertedSubject(words, rest.at(-1)?.isBeforeQuestionMark ?? false)) return true;
  const lastText = getLastText(words);
  const isInvertedIt =
    words.length === 2 && lastText === 'it' && ['did', 'does', 'will'].includes(getText(words, 0));
  const isGeneralization = lastText === 'people' && getText(words, words.length - 2) === 'how';
  return words.length === 1 || isInvertedIt || isGeneralization || SUBJECT_WORDS.has(lastText);
}

/** Whether `rest` opens with an order, and not with a verb of `clause`. */
export function startsWithImperative(rest: readonly Word[], clause: readonly Word[]): boolean {
  const core = clause.filter((word) => !ADVERBS.has(word.text));
  const previous = getLastText(core);

  if (getText(rest, 0) === 'do' && getText(rest, 1) === 'not') {
    return (
      INTERJECTIONS.has(previous) ||
      isNumber(previous) ||
      (hasVerb(clause) && !SUBJECT_PRONOUNS.has(previous))
    );
  }
  const isGoverned = GOVERNING_WORDS.has(previous) || isBaseVerb(previous);
  if (isGoverned || endsWithSubject(core, rest) || hasWord(clause, CAUSATIVE_VERBS)) return false;
  if (isPastForm(previous) && NOUN_VERBS.has(getText(rest, 0)) && !hasWord(clause, AUXILIARIES))
    return false;
  if (isNumber(previous) && !['no', 'the'].includes(getText(core, core.length - 2))) {
    return isVerbAt(rest, 0) || isIngForm(getText(rest, 0));
  }
  return isVerbAt(rest, 0) && hasVerb(clause) && !BE_FORMS.has(getText(core, 0));
}
