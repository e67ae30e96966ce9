import { createWordSet, getText, isNumber } from '../../../text';
import { INTERJECTIONS, NEGATIVE_REPLIES, NEGATORS } from '../../english/word-classes';
import { createPhraseList, findListedPhrase, hasPhrase, measurePhrase } from '../phrase-lists';
import type { Answer, ScopedWord } from '../types';

export const AGREEMENTS =
  createPhraseList(`yes, yeah, yep, yup, sure, affirmative, of course, no problem, no worries,
  no dramas, will do, why not, good idea, sounds good, agreed, i agree, deal, right away, you got it, go on then, if you say so, if you insist`);
/** These often acknowledge a message without agreeing to it. */
const ACKNOWLEDGEMENTS = createPhraseList('okay, alright, all right, fine, righto, fair enough');
/** After one of these, an opening "yes" acknowledges the question or agrees on a condition. */
const RESERVATIONS =
  createPhraseList(`first, after, once, when, before, until, as soon as, the minute, the moment, the second, must, need, needs, necessary, have to,
  has to, got to, i know, i understand, i hear you, i heard, i read you, refuse, wait, stop, hold, stays, too, nah, negative, but, however`);
const NARROWING_WORDS = createWordSet('in on at to with only');
const CONCESSION_FILLERS = createWordSet('but so then it is that well');

/** The agreement that makes up the whole of `words`: "but okay then", "fine, boss". */
function findBareAgreement(words: readonly ScopedWord[]): ScopedWord[] {
  const agreement = findListedPhrase(words, [...AGREEMENTS, ...ACKNOWLEDGEMENTS]);
  const isBare = words.every(
    (word) =>
      agreement.includes(word) ||
      CONCESSION_FILLERS.has(word.text) ||
      (INTERJECTIONS.has(word.text) && !NEGATIVE_REPLIES.has(word.text)),
  );
  return isBare && !words.at(-1)?.isBeforeQuestionMark ? agreement : [];
}

/** The "yes" of "you drill today, yes, in 7" confirms the speaker's own words, and not the prompt. */
function isParenthetical({ text, index, pause }: ScopedWord, words: Answer['words']): boolean {
  if (text !== 'yes' || pause !== 'comma' || words[index + 1]?.pause !== 'comma') return false;
  const isRepeated = getText(words, index - 1) === getText(words, index + 1);
  const previous = words[index - 1];
  if (!previous || INTERJECTIONS.has(previous.text)) return false;
  return isRepeated || (previous.clause.hasVerb && NARROWING_WORDS.has(getText(words, index + 1)));
}

function findOpeningAgreement({ words }: Answer): ScopedWord[] {
  const agreement = findListedPhrase(words, AGREEMENTS);
  const [first] = agreement;
  if (!first || first.clause.isQuestion || first.clause.isCounterfactual) return [];
  if (isParenthetical(first, words)) return [];
  // "No problem with the jumbo" states an absence.
  const next = words[first.index + agreement.length];
  if (next?.text === 'with' && !next.pause && getText(words, next.index + 1) === 'the') return [];
  const previous = getText(words, first.index - 1);
  if (!first.pause && !isNumber(previous) && !INTERJECTIONS.has(previous)) return [];
  const others = words.filter(
    (word) => measurePhrase(words, word.index, AGREEMENTS) === 0 && !agreement.includes(word),
  );
  const isReserved =
    others.some((word) => NEGATORS.has(word.text)) || hasPhrase(others, RESERVATIONS);
  return isReserved ? [] : agreement;
}

/** The words with which `answer` accepts what the prompt proposed, or an empty array. */
export function findAgreement(answer: Answer): ScopedWord[] {
  const concessions = answer.clauses.filter((clause) =>
    ['but', 'so'].includes(getText(clause.words, 0)),
  );
  const candidates = [
    findOpeningAgreement(answer),
    findBareAgreement(answer.words),
    ...concessions.map((clause) => findBareAgreement(clause.words)),
  ];
  return candidates.find((words) => words.length > 0) ?? [];
}
