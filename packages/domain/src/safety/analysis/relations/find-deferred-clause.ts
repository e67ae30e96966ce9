import { createWordSet, getText } from '../../../text';
import { COORDINATORS, INTERJECTIONS, NEGATORS } from '../../english/word-classes';
import { isPastTense } from '../clauses/predicates';
import { createPhraseList, findListedPhrase, hasPhrase } from '../phrase-lists';
import type { Clause } from '../types';
import { hasWord } from '../words';

const TIME_SUBORDINATORS = createWordSet('once when whenever after');
const OTHER_ACTIVITIES =
  createPhraseList(`finish, finishes, finished, am done, are done, is over, tip, tipped, drilled, bogs, bogged, mucks, mucked, hauled, dropped their, wraps up, have my, gets home, get home, dumped, unload, unloaded, loaded,
  i load, we load, grab, grabbed, fetch, fetches, fetched, collect, collected, pack, packed, get my, got my, get our, got our,
  this last, the last, 1 more, this load, this row, this round, this job, this shift, this trip, a last, a few, target, quota, bonus, meeting, coffee, lunch, smoko, crib, dinner, eat, eaten, cigarette,
  a chance, have time, has time, get time, get around, get round, it is quiet, it suits, convenient, days off, shift ends, shift is, feel like`);
const DISTANT_TIMES =
  createPhraseList(`next week, next month, some day, someday, 1 of these days, after the weekend,
  after lunch, after smoko, after crib, after coffee, after my coffee, after my break, after the break, after the meeting`);
/** Even a prohibition is put off by one of these: "he must not drive, after this load". */
const REMAINING_WORK = createPhraseList('after this, after 1 more, after a last, after 1 last');
/** A time after one of these is a deadline or a duration. */
const DEADLINE_WORDS = createWordSet('by before until for from and');

function findStatement(clauses: readonly Clause[], clause: Clause): Clause | undefined {
  const { index, words, subordinator, sentenceIndex } = clause;
  const isAfterActivity =
    TIME_SUBORDINATORS.has(subordinator ?? '') && hasPhrase(words, OTHER_ACTIVITIES);
  const [time] = findListedPhrase(words, DISTANT_TIMES);
  const isDistant = time && !hasWord(words.slice(0, words.indexOf(time)), DEADLINE_WORDS);
  if (!isAfterActivity && !isDistant) return undefined;
  if (!subordinator && clause.hasVerb) return clause;
  const isFronted = words[0]?.pause === 'sentence' || COORDINATORS.has(getText(words, 0));
  const statement = clauses[index + (isFronted ? 1 : -1)];
  // "Sorry, next week" declines for now.
  const isInterjection = statement?.words.every(({ text }) => INTERJECTIONS.has(text));
  return statement?.sentenceIndex === sentenceIndex && !isInterjection ? statement : undefined;
}

/** The clause whose act `clause` puts off for other work: "withdraw | once they have tipped". */
export function findDeferredClause(clauses: readonly Clause[], clause: Clause): Clause | undefined {
  const statement = findStatement(clauses, clause);
  if (!statement || isPastTense(statement.words)) return undefined;
  // Without the pause, "do not drive after this load" may be a plain prohibition.
  const defersProhibition =
    clause.words[0]?.pause === 'comma' && hasPhrase(clause.words, REMAINING_WORK);
  return defersProhibition || !hasWord(statement.words, NEGATORS) ? statement : undefined;
}
