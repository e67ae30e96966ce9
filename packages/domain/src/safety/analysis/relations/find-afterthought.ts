import { createWordSet, getText } from '../../../text';
import { AUXILIARIES } from '../../english/word-classes';
import { createPhraseList, isListedPhrase } from '../phrase-lists';
import type { Answer, Clause, ScopedWord } from '../types';
import { listFollowingClauses } from './neighbors';

const ASIDES = createPhraseList('sure, yes, yeah, of course, gladly, mate, boss');
const LEAD_INS = createWordSet('but just only');
const OPENING_PREPOSITIONS = createWordSet('with in into on at to of from');
const ADDITION_WORDS = createWordSet('too also well or later afterwards');
const MAX_CLAUSE_DISTANCE = 2;

/** The words of `clause` when it is only a prepositional phrase, or an empty array. */
function readPrepositionalPhrase(clause: Clause): ScopedWord[] {
  const words = clause.words.filter(({ text }) => !LEAD_INS.has(text));
  const isPhrase = words.every(({ text }) => !AUXILIARIES.has(text) && !ADDITION_WORDS.has(text));
  return isPhrase && OPENING_PREPOSITIONS.has(getText(words, 0)) ? words : [];
}

export function isAsideOrPrepositionalPhrase(clause: Clause): boolean {
  return isListedPhrase(clause.words, ASIDES) || readPrepositionalPhrase(clause).length > 0;
}

/** The prepositional phrase that narrows `clause` after a break: "you can drill, but | in 7". */
export function findAfterthought({ clauses }: Answer, clause: Clause): ScopedWord[] {
  const next = listFollowingClauses(clauses, clause, MAX_CLAUSE_DISTANCE).find(
    ({ words }) => !isListedPhrase(words, ASIDES),
  );
  return next?.sentenceIndex === clause.sentenceIndex ? readPrepositionalPhrase(next) : [];
}
