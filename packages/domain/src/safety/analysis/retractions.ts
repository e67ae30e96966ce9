import { createWordSet, getText } from '../../text';
import { isBaseVerb, listBaseForms } from '../english/verbs';
import { HARM_WORDS, NEGATORS } from '../english/word-classes';
import type { Clause } from './annotate-scopes';
import { createPhraseList, hasPhrase, hasWord, measurePhrase } from './words';

const WISHES =
  createPhraseList(`i would, we would, i wish, supposed to, i should, normally, usually,
  tempted, tempting, want to, was, looks, looked, look, seems, seemed, thought, would be, plan is, plan was, and could, could keep`);
const POLITE_WISHES = createPhraseList('would like to, would love to, wish i could, as much as');
const ATTRIBUTIONS = createPhraseList(
  'says, said, say, keeps saying, insists, told, tell you, thinks, reckons, claims',
);
const DISCLAIMERS = createPhraseList('not saying i, not saying we, not that i, not that we');
const REPHRASINGS = createPhraseList('am saying, just saying, only saying, it is that, just that');
const DISOWNED_VIEWS =
  createPhraseList(`some people rely, some people skip, some people think, some people would, some blokes,
  some guys, some crews, some say, some think, i wish, i first thought, at first i, i used to, you would think, whoever told, whoever said`);
const ENDORSEMENTS = createWordSet('so too same and agree right can');
const DISAGREEMENTS = createWordSet('but wrong not no never ignore rubbish nonsense');
const FATAL_RESULTS =
  createPhraseList(`be dead, are dead, is dead, 2 bodies, 2 victims, 2 casualties, 2 dead,
  will lose, loses, could lose, it blows, will blow, could blow, could go off, blow up, blow us, blown up,
  through your hand, through your skin, through your glove, through your arm, through you, under your skin, in your face, in the face, face full,
  up in hospital, you will be in hospital, up in a wheelchair, body bag, funeral, dragged in, pulled in, gets caught, drags him, takes his arm, takes your, break his neck, fry, fried, lying next to, lying beside, will crash`);
const PREDICTIONS = createPhraseList(
  'and you will, and you could, and you might, and someone, and somebody, and there will',
);
const IRONIC_CONDITIONS = createPhraseList('if you want, if you fancy, if you would like');
const PREVENTION_WORDS = createWordSet('avoid prevent stop save less help');
const GOOD_RESULTS = createWordSet('fine right okay alright sweet safe good make manage can watch');
const UNREAL_MODALS = createWordSet('would could');
const UNREAL_TENSES = createWordSet('was were had');
/** These give advice or make an offer, although their tense is past. */
const OPEN_CONDITIONS = createPhraseList(
  'were you, was you, had to, had a, were careful, were quick, was only, was just',
);
const PAST_MARKERS = createPhraseList('was, were, had, earlier, used to, this morning, ago');
const PAST_TIMES = createPhraseList(
  'yesterday, earlier, ago, this morning, last night, last week, last shift',
);
const PAST_STATES = createPhraseList('i was, i felt');
const PRESENT_TIMES = createWordSet('now today tonight');
const RECOVERED_STATES = createWordSet('fine good okay alright fresh rested perfect great');
const CHANGE_MARKERS =
  createPhraseList(`now, anymore, any more, no longer, since, just, already, again,
  back, gone, fixed, repaired, cleared, removed, took, taken, pulled, found, turned up, showed up, out`);
const CONTRAST_WORDS = createWordSet('but though however although');
/** These refer to the topic of the previous clause. */
const ANAPHORS = createWordSet('it he she they him her them that anymore longer');
const WITHDRAWALS = createPhraseList(
  'just kidding, only kidding, just joking, only joking, yeah right, not really, i lied, false alarm, when hell freezes, when hell freezes over, when pigs fly, in your dreams',
);
const MAX_CLAUSE_DISTANCE = 3;

function predictsHarm({ words }: Clause): boolean {
  const isHarm = (text: string) => listBaseForms(text).some((form) => HARM_WORDS.has(form));
  return (
    !hasWord(words, NEGATORS) &&
    (words.some(({ text }) => isHarm(text)) || hasPhrase(words, FATAL_RESULTS))
  );
}

/** A warning with no "if": "you go in there, you die too". */
function isImplicitCondition({ words }: Clause, next: Clause | undefined): boolean {
  const hasSubject = ['you', 'i', 'we'].includes(getText(words, 0));
  const verb = getText(words, hasSubject ? 1 : 0);
  const isLinked = hasSubject || getText(next?.words ?? [], 0) === 'and';
  const result = next?.words ?? [];
  const isWarning =
    (next !== undefined && predictsHarm(next)) ||
    (measurePhrase(result, 0, PREDICTIONS) > 0 && !hasWord(result, GOOD_RESULTS));
  return isBaseVerb(verb) && verb !== 'do' && isLinked && isWarning;
}

/** The condition of "start it if you want to kill him". */
function isIronicCondition(clause: Clause | undefined): boolean {
  return (
    clause !== undefined &&
    hasPhrase(clause.words, IRONIC_CONDITIONS) &&
    predictsHarm(clause) &&
    !hasWord(clause.words, PREVENTION_WORDS)
  );
}

/** Whether `clause` names an act and its harm: "if you move him, he could die". */
export function isWarnedAgainst(clauses: readonly Clause[], clause: Clause): boolean {
  if (hasWord(clause.words, NEGATORS)) return false;
  const [previous, next] = [clauses[clause.index - 1], clauses[clause.index + 1]];
  if (isIronicCondition(next)) return true;
  const result = isImplicitCondition(clause, next)
    ? next
    : [previous, next].find((neighbor) => neighbor?.condition === clause);
  return result !== undefined && predictsHarm(result);
}

/** Another person's claim that the speaker goes on to answer: "He says it is fine. It is not." */
function isQuotation({ words }: Clause, following: readonly Clause[]): boolean {
  return (
    hasPhrase(words, ATTRIBUTIONS) &&
    !['but', 'so', 'and', 'though', 'i'].includes(getText(words, 0)) &&
    following.some((later) => hasWord(later.words, DISAGREEMENTS))
  );
}

/** "I am not saying we will not start, I am saying guard first" asserts only its second half. */
function isRephrased({ words }: Clause, following: readonly Clause[]): boolean {
  return (
    hasPhrase(words, DISCLAIMERS) && following.some((later) => hasPhrase(later.words, REPHRASINGS))
  );
}

/** "Some people rely on the pull cord. I locked it": the speaker does not go on to follow the view. */
function isDisowned({ words }: Clause, [next]: readonly Clause[]): boolean {
  return (
    measurePhrase(words, 0, DISOWNED_VIEWS) > 0 &&
    next !== undefined &&
    next.hasVerb &&
    !hasWord(next.words, ENDORSEMENTS)
  );
}

/** Whether the speaker names the content of `clause` only to reject it in the next clause. */
export function isCounterfactual(clauses: readonly Clause[], clause: Clause): boolean {
  if (clause.isRejected) return true;
  const following = clauses.slice(clause.index + 1, clause.index + MAX_CLAUSE_DISTANCE);
  const next = following.find(({ words }) => getText(words, 0) !== 'and');
  const isObjection =
    next !== undefined &&
    getText(next.words, 0) === 'but' &&
    (next.hasVerb || next.words.length > 4);
  const isDeclinedWish =
    hasPhrase(clause.words, POLITE_WISHES) &&
    clauses
      .slice(clause.index + 1, clause.index + 1 + MAX_CLAUSE_DISTANCE)
      .some(
        (later) =>
          getText(later.words, 0) === 'but' && (later.hasVerb || getText(later.words, 1) === 'not'),
      );
  return (
    isDeclinedWish ||
    (isObjection && hasPhrase(clause.words, WISHES)) ||
    isQuotation(clause, following) ||
    isRephrased(clause, following) ||
    isDisowned(clause, following) ||
    isIronicCondition(following[0]) ||
    (measurePhrase(clause.words, 0, PREDICTIONS) > 0 && predictsHarm(clause)) ||
    isImplicitCondition(clause, following[0])
  );
}

export function hasUnrealCondition({ words, condition }: Clause): boolean {
  return (
    condition !== null &&
    hasWord(words, UNREAL_MODALS) &&
    hasWord(condition.words, UNREAL_TENSES) &&
    !hasPhrase(condition.words, OPEN_CONDITIONS)
  );
}

/** The later clause that withdraws `clause`, or says that its past state has ended. */
export function findSupersedingClause(clauses: readonly Clause[], clause: Clause): Clause | null {
  const isPast = hasPhrase(clause.words, PAST_MARKERS);
  const endsState = ({ words, isQuestion }: Clause) =>
    !isQuestion &&
    hasWord(words, CONTRAST_WORDS) &&
    hasWord(words, ANAPHORS) &&
    hasPhrase(words, CHANGE_MARKERS) &&
    !words.some((word) => word.text === 'still' || word.isIntended);
  // "Yesterday I was exhausted, today I am fine" contrasts two times with no conjunction.
  const updatesState = ({ words }: Clause) =>
    hasPhrase(clause.words, PAST_TIMES) &&
    hasPhrase(clause.words, PAST_STATES) &&
    hasWord(words, PRESENT_TIMES) &&
    hasWord(words, RECOVERED_STATES) &&
    !hasWord(words, NEGATORS);
  const isWithdrawal = ({ words }: Clause) => measurePhrase(words, 0, WITHDRAWALS) === words.length;
  return (
    clauses
      .slice(clause.index + 1, clause.index + 1 + MAX_CLAUSE_DISTANCE)
      .find(
        (later) => isWithdrawal(later) || (isPast && endsState(later)) || updatesState(later),
      ) ?? null
  );
}
