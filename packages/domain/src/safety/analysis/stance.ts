import { createWordSet, getText, isNumber } from '../../text';
import { INTERJECTIONS, NEGATORS } from '../english/word-classes';
import type { Answer, Clause, ScopedWord } from './annotate-scopes';
import { isReplyPosition } from './find-negations';
import { createPhraseList, findListedPhrase, hasPhrase, measurePhrase } from './words';

const REFUSALS = createPhraseList(`nope, nah, negative, no way, no chance, not a chance, no can do,
  absolutely not, definitely not, certainly not, of course not, not happening, not going to happen,
  i refuse, we refuse, refusing, not on my watch, not on your life, forget it, forget that, answer is no, say no, out of the question, not acceptable,
  not allowed, not permitted, not possible, no possible, no is possible, impossible, is prohibited, is forbidden, not authorised, not authorized,
  against the rules, against the procedure, against procedure, not do that, not do it, not do this, no do that, no do it, no do this, not doing that, not doing it,
  not comfortable, not willing, not prepared to, not have the authority, not have authority, no authority, not worth, not an option, not risk, not risking, not take that risk, not take the risk, not taking that risk, not qualified, not trained, not agree, not accept, not allow, not approve, not think so, rather not, afraid not, not a good idea, bad idea`);
/** These refuse only at the end of a clause: "I cannot" does, "I cannot find him" does not. */
const CLAUSE_FINAL_REFUSALS = createPhraseList(
  'can not, no can, will not, must not, not yet, not now, not today, never, do not, better not',
);
const AGREEMENTS =
  createPhraseList(`yes, yeah, yep, yup, sure, affirmative, of course, no problem, no worries,
  no dramas, will do, why not, good idea, sounds good, agreed, i agree, deal, right away, you got it, go on then, if you say so, if you insist`);
/** These often acknowledge a message without agreeing to it. */
const ACKNOWLEDGEMENTS = createPhraseList('okay, alright, all right, fine, righto, fair enough');
/** After one of these, an opening "yes" acknowledges the question or agrees on a condition. */
const RESERVATIONS =
  createPhraseList(`first, after, once, when, before, until, as soon as, must, need, needs, necessary, have to,
  has to, got to, i know, i understand, wait, stop, hold, too, nah, negative, but, however`);
const CONCESSION_FILLERS = createWordSet('but so then it is that well');

function isPlainNo(clause: Clause, word: ScopedWord, offset: number): boolean {
  if (word.text !== 'no' || !isReplyPosition(clause.words, offset)) return false;
  if (measurePhrase(clause.words, offset, AGREEMENTS) > 0) return false;
  const next = clause.words[offset + 1];
  return next?.negation?.kind !== 'plain';
}

function findClauseRefusal(clause: Clause, next: Clause | undefined): ScopedWord[] {
  const { words } = clause;
  const no = words.find((word, offset) => isPlainNo(clause, word, offset));
  if (no && !clause.isQuestion) return [no];
  if (clause.isQuestion || clause.hedge || clause.subordinator) return [];
  const isConditionalRefusal =
    words.length === 1
      ? next?.subordinator
      : ['with', 'without', 'like'].includes(getText(words, 1));
  if (getText(words, 0) === 'not' && isConditionalRefusal) return words;
  const final = findListedPhrase(words.slice(-2), CLAUSE_FINAL_REFUSALS);
  return final.at(-1) === words.at(-1) ? final : findListedPhrase(words, REFUSALS);
}

/** The words with which `answer` refuses what the prompt proposed, or an empty array. */
export function findRefusal({ clauses }: Answer): ScopedWord[] {
  const refusals = clauses.map((clause) => findClauseRefusal(clause, clauses[clause.index + 1]));
  return refusals.find((words) => words.length > 0) ?? [];
}

/** The agreement that makes up the whole of `words`: "but okay then", "fine, boss". */
function findBareAgreement(words: readonly ScopedWord[]): ScopedWord[] {
  const agreement = findListedPhrase(words, [...AGREEMENTS, ...ACKNOWLEDGEMENTS]);
  const isBare = words.every(
    (word) =>
      agreement.includes(word) ||
      CONCESSION_FILLERS.has(word.text) ||
      (INTERJECTIONS.has(word.text) && !/^n/.test(word.text)),
  );
  return isBare && !words.at(-1)?.isBeforeQuestionMark ? agreement : [];
}

function findOpeningAgreement({ words }: Answer): ScopedWord[] {
  const agreement = findListedPhrase(words, AGREEMENTS);
  const [first] = agreement;
  if (!first || first.clause.isQuestion) return [];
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
