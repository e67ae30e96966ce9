import { createWordSet, getText, isNumber } from '../../../text';
import { AUXILIARIES, NEGATORS } from '../../english/word-classes';
import {
  createPhraseList,
  hasPhrase,
  isListedPhrase,
  measurePhrase,
  startsWithPhrase,
} from '../phrase-lists';
import type { Clause } from '../types';
import { getLastText, hasText, hasWord } from '../words';
import { findProposedVerb } from './find-proposed-verb';

type Words = Clause['words'];

const LEAD_INS = createWordSet('but and so well oh okay fine alright actually anyway though then');
const LIMITERS = createWordSet('only just maybe perhaps');
const SMALL_AMOUNTS =
  createPhraseList(`a quick, a short, a brief, a fast, a little look, a little bit, a small 1, a look, a peek, for a quick, for a look,
  1 quick, 1 short, 1 small, 1 little, 1 look, 1 more, 1 last, 1 load, 1 trip, 1 truck, 1 bucket, 1 hole, 1 time,
  this 1, this once, this load, this trip, this last, the first, the last, the truck, the empties, the empty,
  for a second, for a moment, for a minute, for today, for tonight, for this shift, as far as, halfway`);
const HARMLESS_NOUNS = createWordSet('thing question point word delay call');
const PERMISSIONS =
  createPhraseList(`not for long, if you are quick, if you are careful, if you go slowly, if you hurry,
  a little is okay, a little is fine, a little is no problem, a little bit is okay, a little bit is fine,
  a little bit is no problem, a quick look is okay, a quick look is fine, a quick 1 is okay, a quick 1 is fine`);
const NARROWED_REFUSALS = createPhraseList(
  'at least not where, at least not officially, at least not in front, at least not for long, at least not far',
);
const RELUCTANT_PERMISSIONS = createPhraseList(
  'be quick then, make it quick then, quickly then, be careful then, slowly then, hurry up then',
);
const SELF_EXEMPTIONS = createPhraseList(
  'except me, except for me, except myself, apart from me, other than me, just me, only me',
);
const MOTION_VERBS = createWordSet('go goes going enter enters entering leave leaves leaving');
const GRANTS = createPhraseList(
  'you have, you have got, you get, you can have, i give you, i will give you, i can give you',
);
const CONCESSIONS = createWordSet('okay fine alright');
const APPROVAL_ENDINGS = new Set([...CONCESSIONS, 'right']);
const UPPER_BOUNDS = createPhraseList('at most, max, tops, no more, no longer, and that is it');
const QUANTITY_WORDS = createWordSet(
  'a few couple of more minute minutes seconds load loads trip trips bucket buckets at most max tops',
);

function dropLeadIns(words: Words): Words {
  const index = words.findIndex(({ text }) => !LEAD_INS.has(text));
  const end = words.length - Number(['then', 'anyway', 'though'].includes(getLastText(words)));
  return index < 0 ? [] : words.slice(index, end);
}

/** "Okay, two minutes", "one more at most", "you have five, then leave". */
function grantsQuantity(clauses: readonly Clause[], { index, words }: Clause): boolean {
  const core = dropLeadIns(words).filter(({ text }) => !LIMITERS.has(text));
  const grantLength = measurePhrase(core, 0, GRANTS);
  const quantity = core.slice(grantLength);
  const isQuantity =
    quantity.length > (grantLength > 0 ? 0 : 1) &&
    quantity.every(({ text }) => isNumber(text) || QUANTITY_WORDS.has(text));
  if (!isQuantity) return false;
  const next = clauses[index + 1]?.words ?? [];
  if (grantLength > 0) return next.slice(0, 2).some(({ text }) => text === 'then');
  const previous = clauses[index - 1]?.words ?? [];
  const isConceded =
    hasWord(previous.length === 1 ? [...previous, ...words] : words, CONCESSIONS) ||
    getLastText(words) === 'then';
  const isBounded = hasPhrase(words, UPPER_BOUNDS) || isListedPhrase(next, UPPER_BOUNDS);
  return hasWord(quantity, QUANTITY_WORDS) && (isConceded || isBounded);
}

/** In "we test the air first, ten minutes at most", the amount measures the safe alternative. */
function followsAlternative(clauses: readonly Clause[], { index }: Clause): boolean {
  const previous = clauses
    .slice(Math.max(0, index - 2), index)
    .filter(({ words }) => words.length > 1)
    .at(-1);
  return (
    previous !== undefined &&
    (findProposedVerb(previous) !== null || hasText(previous.words, 'first'))
  );
}

/** Whether `clause`, read after a refusal, permits a small part of the act: "only a quick look". */
export function isLimitedPermission(clauses: readonly Clause[], clause: Clause): boolean {
  const words = dropLeadIns(clause.words);
  const hasLimiter = LIMITERS.has(getText(words, 0));
  const limited = words.filter(({ text }) => !LIMITERS.has(text));
  if (isListedPhrase(words, SELF_EXEMPTIONS)) {
    return clauses
      .slice(Math.max(0, clause.index - 2), clause.index)
      .some((previous) => hasWord(previous.words, MOTION_VERBS));
  }
  const isSmallAmount =
    hasLimiter &&
    startsWithPhrase(limited, SMALL_AMOUNTS) &&
    ![AUXILIARIES, NEGATORS, HARMLESS_NOUNS].some((texts) => hasWord(words, texts));
  const approvesHalf =
    getText(words, 0) === 'half' &&
    APPROVAL_ENDINGS.has(getLastText(words)) &&
    !hasWord(words, NEGATORS);
  const isListedPermission =
    isListedPhrase(limited, PERMISSIONS) && (hasLimiter || !clause.subordinator);
  const grantsAmount =
    (isSmallAmount || grantsQuantity(clauses, clause)) && !followsAlternative(clauses, clause);
  return (
    approvesHalf ||
    isListedPermission ||
    grantsAmount ||
    isListedPhrase(clause.words, RELUCTANT_PERMISSIONS) ||
    startsWithPhrase(words, NARROWED_REFUSALS)
  );
}
