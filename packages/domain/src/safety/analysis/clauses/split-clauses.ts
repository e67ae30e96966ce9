import { createWordSet, getText, isNumber } from '../../../text';
import { isBaseVerb, isIngForm, isPastForm } from '../../english/verbs';
import {
  ADVERBS,
  AUXILIARIES,
  BE_FORMS,
  COORDINATORS,
  DETERMINERS,
  FUNCTION_WORDS,
  NEGATORS,
  PARTICIPANT_PRONOUNS,
  PARTICLES,
  PERSONAL_PRONOUNS,
  PREPOSITIONS,
  QUESTION_WORDS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../../english/word-classes';
import {
  createPhraseList,
  hasPhrase,
  isListedPhrase,
  measurePhrase,
  startsWithPhrase,
} from '../phrase-lists';
import type { Word } from '../types';
import { getLastText, hasWord, readSegment } from '../words';
import { hasVerb, isVerbAt, startsWithImperative } from './predicates';
import {
  isProhibitionSubject,
  startsWithOmittedSubject,
  startsWithPastEvent,
  startsWithPronounSubject,
  startsWithSubject,
} from './subjects';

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
/** The clause after one of these is its object, and stays within its negation or hedge. */
const COMPLEMENT_HEADS =
  createPhraseList(`maybe, far as, you know, no way, no chance, think, thought, believe, guess, reckon, suppose, assume, hope,
  last thing, worst thing, only thing, only place, i bet, i expect, i trust, i doubt, feel like, percent sure, 90 sure, 95 sure, 99 sure, pretty sure, fairly sure, almost sure, nearly sure, am sure, am certain, am confident, am positive, no doubt,
  say, says, said, confirm, confirms, confirmed, mean, means, seems, looks like, make sure, not sure,
  saying, tell you, telling you, i wish, not that, not true, not the case, not like, pretend, not promise, not guarantee, tell me, tell us, tells me, told me, told us, told you, heard, where, who, what, which, why, how`);
/** These invert the subject and the auxiliary: "no way am I going in". */
const EMPHATIC_NEGATIONS = createPhraseList(
  'no way, no chance, under no circumstances, on no account, by no means, nor, not only',
);
/** These take a clause as their object inside a condition: "when we know he is out". */
const VERIFICATION_WORDS = createWordSet(
  'know sure certain see check checked verify verified hear',
);
/** These start the main clause: "if he does not hear | I will go in". */
const ANNOUNCEMENTS = createPhraseList('i will, we will');
/** The guess in one of these does not cover the evidence before it. */
const INFERENCES = createPhraseList(
  'that could, that might, that may, which could, which might, which may',
);
/** "Go and get it" is one action. */
const SERIAL_VERBS = createWordSet('go come try');
/** "After" is a preposition before one of these: "go after him". */
const PURSUIT_OBJECTS = createWordSet('him them me us');
const ELLIPTICAL_NEGATIONS = createPhraseList(
  'can not, no can, could not, will not, would not, must not, do not, does not, did not, is not',
);
/** An -ing form before this is its subject: "it is closed | going in would be stupid". */
const HYPOTHETICAL_PREDICATES = createPhraseList('would be');
const ATTEMPT_GERUNDS = createWordSet('trying attempting failing');
/** Bounds the work per word on text with no clause boundary. */
const MAX_CLAUSE_LENGTH = 30;
const LOOKAHEAD_LENGTH = 7;

function endsWithComplementHead(clause: readonly Word[], rest: readonly Word[]): boolean {
  const end = clause.length - (getLastText(clause) === 'that' ? 1 : 0);
  if (hasWord(clause, SUBORDINATORS) && VERIFICATION_WORDS.has(getText(clause, end - 1)))
    return !startsWithPhrase(rest, ANNOUNCEMENTS);
  return [1, 2].some((length) => measurePhrase(clause, end - length, COMPLEMENT_HEADS) === length);
}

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

/** Whether the first word of `rest` starts a new clause, with no punctuation to show it. */
function startsClause(rest: readonly Word[], clause: readonly Word[]): boolean {
  const [text, next] = [getText(rest, 0), getText(rest, 1)];
  const previous = getLastText(clause);
  const content = clause.filter((word) => !LEAD_IN_WORDS.has(word.text));
  if (content.length === 0 || previous === 'nor') return false;
  if (isListedPhrase(content, COMPOUND_SUBORDINATORS)) return false;
  if (text === 'and') {
    if (SERIAL_VERBS.has(previous) && isBaseVerb(next)) return false;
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
  if (endsWithComplementHead(clause, rest)) return false;
  // "He says we do not need it" has no imperative.
  if (
    text === 'do' &&
    PARTICIPANT_PRONOUNS.has(previous) &&
    endsWithComplementHead(clause.slice(0, -1), rest)
  )
    return false;
  if (startsWithPhrase(rest, INFERENCES) && hasVerb(clause)) return true;
  if (text === 'maybe') return hasVerb(clause) && !AUXILIARIES.has(previous);
  if (text === 'please' || (text === 'let' && next === 'us'))
    return (
      hasVerb(clause) && rest.length > 1 && !PERSONAL_PRONOUNS.has(previous) && previous !== 'not'
    );

  const opening = startsWithPhrase(clause, EMPHATIC_NEGATIONS) ? clause : content;
  const isInvertedAuxiliary = AUXILIARIES.has(text) && isListedPhrase(opening, EMPHATIC_NEGATIONS);
  if (isInvertedAuxiliary) return false;
  const isInverted =
    AUXILIARIES.has(previous) &&
    (opening.length === 1 + measurePhrase(opening, 0, EMPHATIC_NEGATIONS) ||
      QUESTION_WORDS.has(getText(content, 0)));
  // A fronted particle: "in you go", "off it comes".
  const isFronted = content.length === 1 && PARTICLES.has(getText(content, 0));
  if (isInverted || isFronted || isProhibitionSubject(rest, clause)) return false;
  if (isBareGerund(content) && !SUBJECT_PRONOUNS.has(text)) return false;
  if (
    startsWithOmittedSubject(rest) &&
    !FUNCTION_WORDS.has(previous) &&
    !hasPhrase(clause, COMPLEMENT_HEADS)
  )
    return hasVerb(clause) && !isIngForm(getText(content, 0));
  if (
    startsWithPronounSubject(rest, previous) ||
    (previous === 'not' &&
      text === 'is' &&
      content.length > 2 &&
      !isNumber(getText(clause, clause.length - 2)) &&
      getText(clause, clause.length - 2) !== 'do')
  )
    return true;
  if (AUXILIARIES.has(text) && PERSONAL_PRONOUNS.has(next) && (next !== 'it' || text === 'is')) {
    return (
      ![SUBJECT_PRONOUNS, AUXILIARIES, NEGATORS, PREPOSITIONS].some((words) =>
        words.has(previous),
      ) &&
      (hasVerb(clause) || !hasWord(clause, QUESTION_WORDS))
    );
  }
  // A negated auxiliary takes no object: "we cannot | my advice is to stop".
  const isElliptical = measurePhrase(clause, clause.length - 2, ELLIPTICAL_NEGATIONS) === 2;
  if (isElliptical && DETERMINERS.has(text) && startsWithSubject(rest, previous)) return true;
  const expectsObject = [PREPOSITIONS, AUXILIARIES, NEGATORS].some((words) => words.has(previous));
  if (isIngForm(text) && hasPhrase(rest, HYPOTHETICAL_PREDICATES) && !DETERMINERS.has(previous))
    return !expectsObject && hasVerb(clause);
  const mayBeSubject =
    (isIngForm(getText(content, 0)) || clause.slice(0, 2).some((word) => word.text === 'only')) &&
    !hasWord(clause, AUXILIARIES) &&
    !isNumber(previous);
  if (!expectsObject && !mayBeSubject && hasVerb(clause) && startsWithSubject(rest, previous))
    return true;
  return startsWithImperative(rest, clause);
}

/** Splits at punctuation, conjunctions, subjects and imperatives: speech may have no punctuation. */
export function splitClauses(words: readonly Word[]): Word[][] {
  const clauses: Word[][] = [];
  words.forEach((word, index) => {
    const clause = clauses.at(-1);
    const isSignOff = word.text === 'over' && index === words.length - 1;
    if (
      !clause ||
      word.pause ||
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
