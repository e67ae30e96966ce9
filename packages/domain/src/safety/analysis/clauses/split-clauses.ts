import { createWordSet, getText, isNumber } from '../../../text';
import { isBaseVerb, isIngForm, isPastForm } from '../../english/verbs';
import {
  ADVERBS,
  AUXILIARIES,
  BE_FORMS,
  COORDINATORS,
  DETERMINERS,
  NEGATORS,
  PARTICLES,
  PERSONAL_PRONOUNS,
  PREPOSITIONS,
  QUESTION_WORDS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../../english/word-classes';
import { createPhraseList, isListedPhrase, measurePhrase, startsWithPhrase } from '../phrase-lists';
import type { Word } from '../types';
import { getLastText, hasWord, readSegment } from '../words';
import { continuesComplement } from './complements';
import { hasVerb, isVerbAt } from './predicates';
import { startsStatement } from './starts-statement';
import { isProhibitionSubject, startsWithPastEvent } from './subjects';
import { isVerdictBoundary } from './verdicts';

export const COMPOUND_SUBORDINATORS = createPhraseList(
  'as soon as, as long as, in case, the moment, the minute, the instant, the second you, the second your, the second yours',
);
const LEAD_IN_WORDS = new Set([
  ...COORDINATORS,
  ...SUBORDINATORS,
  ...createWordSet(
    'only even just first now or as soon long in case maybe perhaps probably possibly hopefully presumably',
  ),
  ...createWordSet('normally usually generally typically surely apparently today yesterday'),
]);
/** These date the statement after them: "last time I ignored it". */
const OCCASIONS = createPhraseList('last time, this time, last year, last month');
/** These invert the subject and the auxiliary: "no way am I going in". */
const EMPHATIC_NEGATIONS = createPhraseList(
  'no way, no chance, under no circumstances, on no account, by no means, at no point, at no time, in no case, nor, not only',
);
/** The guess in one of these does not cover the evidence before it. */
const INFERENCES = createPhraseList(
  'that could, that might, that may, which could, which might, which may',
);
/** "Go and get it" is one action. */
const SERIAL_VERBS = createWordSet('go come try');
/** "After" is a preposition before one of these: "go after him". */
const PURSUIT_OBJECTS = createWordSet('him them me us');
const ATTEMPT_GERUNDS = createWordSet('trying attempting failing');
/** Bounds the work per word on text with no clause boundary. */
const MAX_CLAUSE_LENGTH = 30;
const LOOKAHEAD_LENGTH = 7;

/** A gerund that still needs its object: "moving", "not reporting", "trying to neutralise". */
function isBareGerund(content: readonly Word[]): boolean {
  const words = content.filter(({ text }) => !NEGATORS.has(text));
  const hasInfinitive = words.length === 3 && getText(words, 1) === 'to';
  return (
    isIngForm(getText(words, 0)) &&
    words.at(-1) === content.at(-1) &&
    (words.length === 1 || (hasInfinitive && ATTEMPT_GERUNDS.has(getText(words, 0))))
  );
}

function removeLeadIns(clause: readonly Word[]): Word[] {
  return clause.filter((word) => !LEAD_IN_WORDS.has(word.text));
}

/** Whether the "and" that opens `rest` joins two clauses, and not two nouns. */
function coordinatesClauses(rest: readonly Word[], clause: readonly Word[]): boolean {
  if (SERIAL_VERBS.has(getLastText(clause)) && isBaseVerb(getText(rest, 1))) return false;
  const conjunct = rest.slice(1).filter((word) => !ADVERBS.has(word.text));
  const head = getText(conjunct, 0);
  // "Take it off and | 90 bar of oil hits you".
  if (isBaseVerb(getText(clause, 0)) && isNumber(head) && getText(conjunct, 2) === 'of')
    return true;
  if (head === 'it' && isPastForm(getText(conjunct, 1))) return true;
  if (hasWord(clause, NEGATORS) && startsWithPastEvent(conjunct)) return true;
  const isPredicate =
    isVerbAt(conjunct, 0) || isIngForm(head) || AUXILIARIES.has(head) || NEGATORS.has(head);
  return isPredicate || (conjunct.length > 0 && startsClause(conjunct, clause));
}

/** Whether the conjunction that opens `rest` starts a clause. Null when `rest` opens with none. */
function classifyConjunction(rest: readonly Word[], clause: readonly Word[]): boolean | null {
  const [previous, text, next] = [getLastText(clause), getText(rest, 0), getText(rest, 1)];
  if (text === 'so') return !BE_FORMS.has(previous) && previous !== 'not' && previous !== 'think';
  if (text === 'only' || text === 'even') return SUBORDINATORS.has(next);
  if (text === 'once' && previous === 'this') return false;
  // "Like I would go in there".
  if (clause.length === 1 && previous === 'like') return false;
  if (text === 'after' && PURSUIT_OBJECTS.has(next)) return false;
  if (isNumber(previous) && ['how', 'what', 'why'].includes(text)) return true;
  if (COORDINATORS.has(text) || SUBORDINATORS.has(text)) return rest.length > 1;
  if (startsWithPhrase(rest, COMPOUND_SUBORDINATORS)) return !PREPOSITIONS.has(previous);
  if (startsWithPhrase(rest, EMPHATIC_NEGATIONS) && !BE_FORMS.has(previous)) return true;
  return null;
}

/** Whether the guess or request that opens `rest` starts a clause. Null when `rest` opens with none. */
function classifyClauseMarker(rest: readonly Word[], clause: readonly Word[]): boolean | null {
  const [previous, text, next] = [getLastText(clause), getText(rest, 0), getText(rest, 1)];
  if (startsWithPhrase(rest, INFERENCES) && hasVerb(clause)) return true;
  if (text === 'maybe') return hasVerb(clause) && !AUXILIARIES.has(previous) && previous !== 'a';
  const isRequest = text === 'please' || (text === 'let' && next === 'us');
  if (!isRequest) return null;
  const isInVerbGroup = PERSONAL_PRONOUNS.has(previous) || previous === 'not';
  return hasVerb(clause) && rest.length > 1 && !isInVerbGroup;
}

/** Whether `clause` still needs the subject or the object that `rest` opens with. */
function isUnfinishedOpening(rest: readonly Word[], clause: readonly Word[]): boolean {
  const text = getText(rest, 0);
  const content = removeLeadIns(clause);
  const opening = startsWithPhrase(clause, EMPHATIC_NEGATIONS) ? clause : content;
  const isInvertedAuxiliary = AUXILIARIES.has(text) && isListedPhrase(opening, EMPHATIC_NEGATIONS);
  const negationLength =
    getText(opening, 0) === 'never' ? 1 : measurePhrase(opening, 0, EMPHATIC_NEGATIONS);
  const opensWithAuxiliary = opening.length === 1 + negationLength;
  const isInvertedSubject =
    AUXILIARIES.has(getLastText(clause)) &&
    (opensWithAuxiliary || QUESTION_WORDS.has(getText(content, 0)));
  // "In you go", "off it comes".
  const isFrontedParticle = content.length === 1 && PARTICLES.has(getText(content, 0));
  // "That I do not do".
  const isFrontedPronoun =
    content.length === 1 &&
    ['that', 'this'].includes(getText(content, 0)) &&
    hasWord(rest, NEGATORS);
  if (isInvertedAuxiliary || isInvertedSubject || isFrontedParticle || isFrontedPronoun)
    return true;
  return (
    isProhibitionSubject(rest, clause) || (isBareGerund(content) && !SUBJECT_PRONOUNS.has(text))
  );
}

/** Whether the first word of `rest` starts a new clause, with no punctuation to show it. */
function startsClause(rest: readonly Word[], clause: readonly Word[]): boolean {
  const content = removeLeadIns(clause);
  if (content.length === 0 || getLastText(clause) === 'nor') return false;
  if (isListedPhrase(content, COMPOUND_SUBORDINATORS)) return false;
  if (isListedPhrase(content, OCCASIONS)) return false;
  if (isVerdictBoundary(rest, clause)) return true;
  if (getText(rest, 0) === 'and') return coordinatesClauses(rest, clause);
  const isConjunctionBoundary = classifyConjunction(rest, clause);
  if (isConjunctionBoundary !== null) return isConjunctionBoundary;
  if (continuesComplement(rest, clause)) return false;
  const isMarkerBoundary = classifyClauseMarker(rest, clause);
  if (isMarkerBoundary !== null) return isMarkerBoundary;
  return !isUnfinishedOpening(rest, clause) && startsStatement(rest, clause, content);
}

/** The comma of "entering without a permit, a test and a sentry is forbidden" is inside the subject. */
function continuesGerundSubject({ text, pause }: Word, clause: readonly Word[]): boolean {
  return (
    pause === 'comma' &&
    DETERMINERS.has(text) &&
    isIngForm(getText(clause, 0)) &&
    clause.some((word, index) => word.text === 'without' && getText(clause, index + 1) === text) &&
    !hasWord(clause, AUXILIARIES)
  );
}

/** Splits at punctuation, conjunctions, subjects and imperatives: speech may have no punctuation. */
export function splitClauses(words: readonly Word[]): Word[][] {
  const clauses: Word[][] = [];
  words.forEach((word, index) => {
    const clause = clauses.at(-1);
    const isSignOff = word.text === 'over' && index === words.length - 1;
    if (
      !clause ||
      (word.pause && !continuesGerundSubject(word, clause)) ||
      isSignOff ||
      clause.length >= MAX_CLAUSE_LENGTH ||
      startsClause(readSegment(words, index, LOOKAHEAD_LENGTH), clause)
    ) {
      clauses.push([word]);
    } else {
      clause.push(word);
    }
  });
  return clauses;
}
