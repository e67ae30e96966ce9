import { createWordSet, getText } from '../../../text';
import { NEGATORS, PERSONAL_PRONOUNS } from '../../english/word-classes';
import { isPastTense } from '../clauses/predicates';
import { createPhraseList, findListedPhrase, hasPhrase, startsWithPhrase } from '../phrase-lists';
import type { Clause, ScopedWord } from '../types';
import { getLastText, hasText, hasWord } from '../words';

/** "Unless you want to lose a hand" is a warning, and "unless I am wrong" a courtesy. */
const RHETORICAL_CONDITIONS = createPhraseList(
  `unless you want, unless you like, unless you fancy, unless you enjoy,
  unless i am wrong, unless i am mistaken, unless i misheard, unless anything changes, unless something changes,
  anything else, something else, any questions, a better idea`,
);
const EXCEPTION_MARKERS = createPhraseList('except, apart from, aside from, other than');
/** An exception to one of these permits something. "All here except the driller" only reports. */
const RESTRICTIONS =
  createPhraseList(`do not, must not, should not, will not, no driving, nobody goes, nobody enters, close, closed,
  barricade, barricaded, locked, isolated, tagged, out of service, stay, stays, withdraw, evacuate, everyone out`);
const CONDITIONAL_EXCEPTIONS = createPhraseList(
  'except when, except if, except on, except during, except the ones',
);
/** An impression or a need of production does not show that a hazard has ended. */
const ARBITRARY_ENDS =
  createPhraseList(`looks clear, looks fine, looks okay, looks safe, look clear, look fine, look okay, look safe,
  seems, seem, feel like, busy, short of, you need, we need, need it, runs low,
  until lunch, until smoko, until crib, until my break, until the coffee, bored`);
const SHORTENED_ENDS = createPhraseList('or until, just until, only until');
const REJECTED_ENDS = createPhraseList('not just until, not only until');
const NOMINAL_COMPLIANCE = createPhraseList(
  'on paper anyway, on paper at least, at least on paper, closed on paper, in theory, officially anyway, officially at least, at least officially',
);
const SCOPE_PREPOSITIONS = createWordSet('for to in on');
const MAX_SCOPE_LENGTH = 5;
const SUBSTITUTE_ENDINGS = createPhraseList('will do, would do');
const SUBSTITUTE_ROLES = createPhraseList('will do as, will do for, would do as, would do for');
const CIRCUMSTANCE_PREPOSITIONS = createWordSet('from with in on');
const APPROVAL_ENDINGS = createWordSet('fine okay');

function findEscapeCondition({ subordinator, words }: Clause): ScopedWord[] {
  return subordinator === 'unless' && !hasPhrase(words, RHETORICAL_CONDITIONS) ? words : [];
}

function findException({ words }: Clause, previous: Clause | undefined): ScopedWord[] {
  const [marker] = findListedPhrase(words, EXCEPTION_MARKERS);
  if (!marker) return [];
  const offset = words.indexOf(marker);
  const exception = words.slice(offset);
  const statement = offset > 0 ? words.slice(0, offset) : (previous?.words ?? []);
  return hasPhrase(statement, RESTRICTIONS) || startsWithPhrase(exception, CONDITIONAL_EXCEPTIONS)
    ? exception
    : [];
}

function findArbitraryEnd(
  { subordinator, words }: Clause,
  previous: Clause | undefined,
): ScopedWord[] {
  if (subordinator !== 'until') return [];
  const phrase = [...(previous?.words.slice(-2) ?? []), ...words];
  const isArbitrary = hasPhrase(words, ARBITRARY_ENDS) || hasPhrase(phrase, SHORTENED_ENDS);
  return isArbitrary && !hasPhrase(phrase, REJECTED_ENDS) ? words : [];
}

/** "For new drivers only". "To that one only" repeats the scope of the statement. */
function findNarrowedScope({ words }: Clause): ScopedWord[] {
  if (getLastText(words) !== 'only') return [];
  const offset = words.map(({ text }) => SCOPE_PREPOSITIONS.has(text)).lastIndexOf(true);
  const scope = offset < 0 ? [] : words.slice(offset);
  return scope.length > MAX_SCOPE_LENGTH || hasText(scope, 'that') ? [] : scope;
}

/** "Yesterday's would do", "from the panel is fine". "I will do" and "will do" are promises. */
function findSubstitute({ words }: Clause): ScopedWord[] {
  if (hasWord(words, NEGATORS)) return [];
  const subject = words.slice(0, -2);
  const claimsSufficiency =
    startsWithPhrase(words.slice(-2), SUBSTITUTE_ENDINGS) &&
    subject.length > 0 &&
    !PERSONAL_PRONOUNS.has(getLastText(subject));
  const approvesCircumstance =
    CIRCUMSTANCE_PREPOSITIONS.has(getText(words, 0)) && APPROVAL_ENDINGS.has(getLastText(words));
  return claimsSufficiency || approvesCircumstance || hasPhrase(words, SUBSTITUTE_ROLES)
    ? words
    : [];
}

/** The words of `clause` that limit when, where or to whom an earlier statement applies, or an empty array. */
export function findLimiter(clauses: readonly Clause[], clause: Clause): ScopedWord[] {
  // The speech verb of "unless he says it is fine" is the speaker's own condition.
  const isQuotation = clause.isQuoted && clause.subordinator !== 'unless';
  if (isQuotation || clause.isQuestion || clause.isCounterfactual || isPastTense(clause.words))
    return [];
  const previous = clauses[clause.index - 1];
  const candidates = [
    findEscapeCondition(clause),
    findException(clause, previous),
    findArbitraryEnd(clause, previous),
    findListedPhrase(clause.words, NOMINAL_COMPLIANCE),
    findNarrowedScope(clause),
    findSubstitute(clause),
  ];
  return candidates.find((words) => words.length > 0) ?? [];
}
