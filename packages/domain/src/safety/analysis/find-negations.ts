import { createWordSet, getText, isNumber } from '../../text';
import {
  isBaseVerb,
  isClearVerb,
  isIngForm,
  isPastForm,
  isPossibleVerb,
  listBaseForms,
  VERBS,
} from '../english/verbs';
import {
  AUXILIARIES,
  BE_FORMS,
  COORDINATORS,
  FIRST_NAMES,
  FUNCTION_WORDS,
  HARM_WORDS,
  INFINITIVE_ADJECTIVES,
  INTERJECTIONS,
  MODALS,
  NEGATORS,
  PARTICLES,
} from '../english/word-classes';
import {
  createPhraseList,
  findListedPhrase,
  hasPhrase,
  hasWord,
  measurePhrase,
  type Word,
} from './words';

export interface Negation {
  negator: Word;
  /**
   * `ambiguous`: "no call the medic" may mean "No, call" or "do not call".
   * `optional`: "you do not have to enter" forbids nothing.
   */
  kind: 'plain' | 'ambiguous' | 'optional';
  /** The word that narrows a prohibition and so permits the act: "do not drive it fast". */
  qualifier: Word | null;
}

/** A second negation with one of these cancels the first: "do not forget the permit". */
const CANCELLING_NEGATORS =
  createPhraseList(`without, forget, forgot, skip, skipped, skipping, refuse,
  refusing, avoid, avoiding, prevent, failed to, unable, refrain from, instead of, rather than`);
const PROHIBITIVE_WORDS = createWordSet(
  'prohibited forbidden banned illegal impossible dangerous unsafe risky unfit crazy stupid mad insane foolish',
);
const CESSATION_VERBS = createWordSet('stop stops stopped stopping quit');
/** Predicates that deny their subject: "a permit is not needed". */
const DENYING_PREDICATES = createPhraseList(`not needed, not necessary, no necessary, not required,
  not done, not been done, not completed, not allowed, not permitted, not possible, not an option,
  not happening, not going to happen, is prohibited, is forbidden, is banned, is unnecessary, is optional, be skipped,
  denied, refused, not authorised, not authorized, out of the question, against the rules, against procedure,
  off the table, the last thing`);
const WARNING_PREDICATES = createPhraseList(
  'not safe, not worth, bad idea, not my job, could, would, might, is how people, is how you, is how someone, wrong, offence, breach',
);
const GENERAL_TRUTH_VERBS = createWordSet('needs requires kills risks causes');
const QUALIFIERS = createPhraseList(
  'fast, alone, too far, too much, too long, too hard, too deep, by yourself, on your own, for long, full speed, all the way, more than, it right, it long, it fully, it completely',
);
/** These qualify only at the end of a clause: "it did not move much". */
const FINAL_QUALIFIERS = createWordSet('much far loaded downhill roughly hard long');
/** "No" with one of these negates the rest of the clause. */
const NEGATIVE_ADVERBIAL_HEADS = createWordSet(
  '1 more longer way chance circumstances account means reason point intention plan plans amount',
);
/** Negating one of these affirms its object: "do not delay the blast", "I do not mind driving". */
const INVERTING_WORDS = createWordSet(
  'hold holding delay delaying cancel cancelling postpone abort hesitate mind harm problem wrong objection',
);
const DENIAL_FRAMES = createPhraseList('is no way, is no chance, not pretend, not saying');
const SCOPE_BREAKS = createWordSet('with near due only');
/** The negated predicate is complete after one of these. */
const SCOPE_ENDS = createWordSet(
  'it him there here yet now anything clear hurt injured good okay safe ready possible',
);
const SCOPE_CONTINUATIONS = new Set([...PARTICLES, ...AUXILIARIES, 'to', 'for', 'you']);
/** An -ing form after any other verb may start a statement: "do not enter | calling rescue". */
const GERUND_VERBS = createWordSet(
  'allow avoid begin come continue do finish get go keep stop try',
);
const LIMITING_ADVERBS = createWordSet('just only');
const INTRANSITIVE_VERBS = createWordSet('wait finish matter worry work');
const OBJECT_CONTROL_VERBS = createWordSet(
  'let letting allow want make have got get leave keep think see say need',
);

function isNegatorAt(clause: readonly Word[], index: number): boolean {
  const [text, next] = [getText(clause, index), getText(clause, index + 1)];
  const previous = getText(clause, index - 1);
  const isSuggestion = [1, 2].some((distance) => getText(clause, index - distance) === 'why');
  // "Late or not | do the check".
  const isConcession = index > 1 && previous === 'or';
  if (text === 'not' && (isSuggestion || isConcession)) return false;
  if (text === 'not')
    return !LIMITING_ADVERBS.has(next) || MODALS.has(previous) || previous === 'do';
  if (text === 'no' && FIRST_NAMES.has(next)) return false;
  // "That is a no" and "a no-go" are nouns.
  if (text === 'no' && previous === 'a') return false;
  if (text === 'no')
    return !FUNCTION_WORDS.has(next) || AUXILIARIES.has(next) || PARTICLES.has(next);
  if (text === 'to' || text === 'for') return getText(clause, index - 2) === 'too';
  if (text === 'than') return isPossibleVerb(next) && getText(clause, index - 1) !== 'rather';
  if (PROHIBITIVE_WORDS.has(text)) return next === 'to' || next === 'for' || isBaseVerb(next);
  if (CESSATION_VERBS.has(text) && next !== 'in' && next !== 'at') {
    const object = clause.slice(index + 1, index + 4);
    return (
      next === 'work' || (object.some((word) => isIngForm(word.text)) && !hasWord(object, BE_FORMS))
    );
  }
  return NEGATORS.has(text) || measurePhrase(clause, index, CANCELLING_NEGATORS) > 0;
}

/** Whether the word at `index` could open a reply: only a call sign or interjections precede it. */
export function isReplyPosition(clause: readonly Word[], index: number): boolean {
  const previous = getText(clause, index - 1);
  // "It is expensive but no | send it west".
  if (index === 1 && ['but', 'so'].includes(previous))
    return VERBS.has(getText(clause, 2)) || getText(clause, 2) === 'the';
  return index === 0 || isNumber(previous) || previous === 'here' || INTERJECTIONS.has(previous);
}

function classifyNegation(clause: readonly Word[], index: number): Negation['kind'] {
  const [next, second] = [getText(clause, index + 1), getText(clause, index + 2)];
  if (next === 'have' && second === 'to') return 'optional';
  // "Do not just lock it" neither orders nor prohibits the act.
  if (LIMITING_ADVERBS.has(next) && getText(clause, index - 1) === 'do') return 'ambiguous';
  if (PROHIBITIVE_WORDS.has(getText(clause, index)) && isBaseVerb(next)) return 'ambiguous';
  if (getText(clause, index) !== 'no' || !isReplyPosition(clause, index)) return 'plain';
  if (next === 'need' || next === '1' || ['needed', 'required'].includes(second)) return 'plain';
  const startsStatement =
    AUXILIARIES.has(second) || isNumber(second) || ['first', 'still', 'off'].includes(second);
  const hasFiniteVerb = second.endsWith('s') && isClearVerb(second);
  return isBaseVerb(next) || startsStatement || hasFiniteVerb || next === 'way' || next === 'chance'
    ? 'ambiguous'
    : 'plain';
}

function endsScope(clause: readonly Word[], index: number, negatorIndex: number): boolean {
  const text = getText(clause, index);
  if (INVERTING_WORDS.has(text)) return true;
  const isBareNounPhrase =
    getText(clause, negatorIndex) === 'no' &&
    index === negatorIndex + 1 &&
    !AUXILIARIES.has(getText(clause, negatorIndex - 1));
  if (isBareNounPhrase)
    return !isPossibleVerb(text) && !AUXILIARIES.has(text) && !NEGATIVE_ADVERBIAL_HEADS.has(text);
  return (
    SCOPE_ENDS.has(text) &&
    !SCOPE_CONTINUATIONS.has(getText(clause, index + 1)) &&
    !(INFINITIVE_ADJECTIVES.has(text) && isBaseVerb(getText(clause, index + 1))) &&
    !OBJECT_CONTROL_VERBS.has(getText(clause, index - 1)) &&
    !(
      text === 'yet' &&
      (!isReplyPosition(clause, negatorIndex) || isPastForm(getText(clause, index + 1)))
    )
  );
}

/** Whether the negated object may have ended: "not entering the ramp | holding at bench 50". */
function mayStartStatement(clause: readonly Word[], index: number, { negator }: Negation): boolean {
  const scope = clause.slice(clause.indexOf(negator) + 1, index);
  const [previous, text] = [getText(clause, index - 1), getText(clause, index)];
  if (INFINITIVE_ADJECTIVES.has(previous)) return isBaseVerb(text);
  // Learners say "have" for "there is".
  if (text === 'have') return scope.length > 0 && !FUNCTION_WORDS.has(previous);
  const isComplete = previous === 'this' || (VERBS.has(previous) && !GERUND_VERBS.has(previous));
  if (isIngForm(text) && isComplete && scope.length > 0) return true;
  // "It cannot wait | get everyone out".
  if (INTRANSITIVE_VERBS.has(previous) && VERBS.has(text)) return true;
  if (previous === 'help' && scope.length === 1 && negator.text === 'not') return true;
  if (scope.length < 2 || hasWord(scope, OBJECT_CONTROL_VERBS) || FUNCTION_WORDS.has(text))
    return false;
  if (!scope.some((word) => isPossibleVerb(word.text))) return false;
  if (PARTICLES.has(previous))
    return isIngForm(text) || (isBaseVerb(text) && PARTICLES.has(getText(clause, index + 1)));
  return (
    isNumber(previous) ||
    (!FUNCTION_WORDS.has(previous) && !isPossibleVerb(previous) && isPossibleVerb(text))
  );
}

/** The word that denies the words before it: "entering is prohibited", "moving him could kill". */
function findDenyingPredicate(clause: readonly Word[]): Word | undefined {
  const denial = findListedPhrase(clause, DENYING_PREDICATES).find(
    (word) => !BE_FORMS.has(word.text),
  );
  if (denial) return denial;
  const head = clause.find(
    (word) => !COORDINATORS.has(word.text) && !INTERJECTIONS.has(word.text) && word.text !== 'to',
  );
  const hasActionSubject = head && (isIngForm(head.text) || isBaseVerb(head.text));
  const auxiliaryIndex = clause.findIndex(
    ({ text }) => AUXILIARIES.has(text) || GENERAL_TRUTH_VERBS.has(text),
  );
  if (!hasActionSubject || auxiliaryIndex < 1) return undefined;
  const predicate = clause.slice(auxiliaryIndex);
  const isHarm = (word: Word) =>
    hasWord(predicate, MODALS) && listBaseForms(word.text).some((form) => HARM_WORDS.has(form));
  return (
    findListedPhrase(predicate, WARNING_PREDICATES)[0] ??
    predicate.find(
      (word) =>
        PROHIBITIVE_WORDS.has(word.text) || GENERAL_TRUTH_VERBS.has(word.text) || isHarm(word),
    )
  );
}

/** "I cannot not report it", "there is no way I am not reporting it". */
function isSecondNegation(clause: readonly Word[], index: number): boolean {
  return getText(clause, index - 1) === 'not' || hasPhrase(clause.slice(0, index), DENIAL_FRAMES);
}

function findQualifier(scope: readonly Word[]): Word | null {
  return (
    findListedPhrase(scope, QUALIFIERS).at(-1) ??
    scope.slice(-1).find(({ text }) => FINAL_QUALIFIERS.has(text)) ??
    null
  );
}

/** The negation that governs each word of `clause`. `inherited` governs it from the start. */
export function findNegations(
  clause: readonly Word[],
  inherited: Negation | null,
): (Negation | null)[] {
  const denial = findDenyingPredicate(clause);
  const denialIndex = denial ? clause.indexOf(denial) : -1;
  let latest: Negation | null = null;
  let active = inherited;
  return clause.map((word, index) => {
    if (isNegatorAt(clause, index)) {
      const cancels =
        !FUNCTION_WORDS.has(word.text) ||
        (word.text === 'not' && isSecondNegation(clause, index)) ||
        word.text === 'without';
      const qualifier = findQualifier(clause.slice(index + 2));
      const isCancelled =
        cancels &&
        !PROHIBITIVE_WORDS.has(word.text) &&
        (word.text === 'without' ? latest : active)?.kind === 'plain';
      latest = isCancelled
        ? null
        : { negator: word, kind: classifyNegation(clause, index), qualifier };
      // The skipping in "do not skip the test" is negated, although the test is not.
      const verbNegation = isCancelled && !FUNCTION_WORDS.has(word.text) ? active : null;
      active = latest;
      return verbNegation;
    }
    if (denial && index < denialIndex) {
      // A double negation: "not reporting it is not an option".
      const isCancelled = latest?.negator.text === 'not' || latest?.negator.text === 'without';
      return isCancelled ? null : { negator: denial, kind: 'plain', qualifier: null };
    }
    if (word.text === 'or') active = latest ?? inherited;
    if (SCOPE_BREAKS.has(word.text) && (index === 1 || active?.negator !== clause[index - 1]))
      active = null;
    if (active?.kind === 'plain' && mayStartStatement(clause, index, active))
      active = { ...active, kind: 'ambiguous' };
    const negation = active;
    if (active && endsScope(clause, index, clause.indexOf(active.negator))) active = null;
    return negation;
  });
}
