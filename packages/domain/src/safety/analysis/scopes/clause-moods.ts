import { createWordSet, getText, isNumber } from '../../../text';
import { isIngForm, isPastForm, VERBS } from '../../english/verbs';
import {
  AUXILIARIES,
  COORDINATORS,
  FUNCTION_WORDS,
  INFINITIVE_ADJECTIVES,
  INTERJECTIONS,
  MODALS,
  PERSONAL_PRONOUNS,
  QUESTION_WORDS,
  SUBORDINATORS,
} from '../../english/word-classes';
import { COMPOUND_SUBORDINATORS } from '../clauses/split-clauses';
import { createPhraseList, hasPhrase, measurePhrase, startsWithPhrase } from '../phrase-lists';
import type { Word } from '../types';
import { getLastText, hasText, hasWord } from '../words';

const INTENTIONS =
  createPhraseList(`will, shall, would, can, could, must, should, going to, go to, about to,
  need, needs, have to, has to, got to, want, plan, planning, let, being, getting, almost, nearly, yet to, to be, them to, him to, her to, ready to, please, make sure, ensure, check that, consider`);
const UNCHANGED_PAST_FORMS = createWordSet('put cut shut');
const POSITION_VERBS = createWordSet('hanging sitting standing showing reading');
const NON_INTENTIONS = createPhraseList('can see, can confirm, can tell, can check, can not');
const FUTURE_TIMES = createPhraseList(
  'in a minute, in a moment, in a second, in a sec, in a bit, soon, shortly, later, tomorrow',
);
/** The speaker reports a past act or another person's demand, and does not propose it. */
const REPORTS =
  createPhraseList(`was, were, did, went, had to, tried to, wanted to, almost, nearly, told me, told us,
  wanted me to, wanted us to, order me to, ordered me to, i wrote, asked me, asked us, asking me, telling me, want me to, want us to, wants me to, wants us to, wants to, you want, you do not want, you would rather, you would like, plan says, plan said,
  last thing, worst thing, you would be, like i would, as if i would, people who, those who, you need it, an idiot would, a fool would, some would, others would, anyone who, anybody who, whoever, way to, people say, gut says, instinct, at me to, at us to, pushing me to, waving me to, begging me to, urging me to, expect me to, expects me to, begging to, keen to, itching to, offered to, asked to, asking to, suggested, you said, you say, tempting to, tempted to, thought about`);
const REQUESTS = createPhraseList(
  'can you, could you, will you, would you, can someone, can somebody, why do not, did you know, see the, see that, you see the, you see that, hear that, you know the, you know that',
);
/** "Would you drive it with no brakes?" requests nothing. */
const RHETORICAL_MARKERS = createPhraseList('with your own, with no, really, seriously, honestly');
const QUESTION_MODIFIERS = createWordSet('about time many much long far big bad kind');
const MESSAGE_OPENERS = new Set([...VERBS, ...createWordSet('no negative have there here')]);
const MEASUREMENT_UNITS = createWordSet(
  'mm millimetres millimeters cm centimetres centimeters metres meters percent ppm bar degrees minutes hours',
);
const INVERTED_SUBJECTS = new Set([
  ...PERSONAL_PRONOUNS,
  ...createWordSet('there anyone anybody someone somebody everyone'),
]);

function dropLeadIn(clause: readonly Word[]): Word[] {
  const index = clause.findIndex(
    ({ text }) =>
      !COORDINATORS.has(text) && !INTERJECTIONS.has(text) && !['only', 'just', 'or'].includes(text),
  );
  return index < 0 ? [] : clause.slice(index);
}

/** The conjunction that makes `clause` a condition or a time: "if", "until", "after". */
export function findSubordinator(clause: readonly Word[]): string | null {
  const core = dropLeadIn(clause);
  const [first, second] = [getText(core, 0), getText(core, 1)];
  if (startsWithPhrase(core, COMPOUND_SUBORDINATORS))
    return ['long', 'case'].includes(second) ? 'if' : 'once';
  // "Even if" supposes its clause, and puts no condition on the main one.
  if (first === 'even' && second === 'if') return 'whether';
  const meansAfterwards = first === 'after' && (second === 'that' || hasWord(core, MODALS));
  return SUBORDINATORS.has(first) && !meansAfterwards && second !== 'then' ? first : null;
}

/** Learners omit "it" ("is dangerous"), so only a definite subject after the auxiliary shows an inversion. */
function hasDefiniteSubject(core: readonly Word[]): boolean {
  const second = getText(core, 1);
  const isPredicate =
    isPastForm(second) || INFINITIVE_ADJECTIVES.has(second) || second === 'needed';
  // "Was ten fifteen at the crusher", "is open 35 millimetres".
  const isMeasurement = isNumber(second) || MEASUREMENT_UNITS.has(getText(core, 3));
  const isNamed =
    isNumber(getText(core, 2)) && !FUNCTION_WORDS.has(second) && !isPredicate && !isMeasurement;
  const hasPredicate = core.length > 3 && !isNumber(getLastText(core));
  // A learner's "is truck 14 no go" introduces the caller.
  const isIntroduction =
    isNamed && (MESSAGE_OPENERS.has(getText(core, 3)) || isNumber(getText(core, 3)));
  return (second === 'the' || isNamed) && hasPredicate && !isIntroduction;
}

/** "Can you call the medic?" is an instruction, so it is not a question here. */
export function isQuestion(clause: readonly Word[]): boolean {
  const core = dropLeadIn(clause);
  const isRhetorical = getText(core, 0) === 'would' && hasPhrase(core, RHETORICAL_MARKERS);
  if (startsWithPhrase(core, REQUESTS)) return isRhetorical;
  // A learner's "you can stop it please?" is a request too.
  if (getText(core, 0) === 'you' && getLastText(core) === 'please') return false;
  if (clause.at(-1)?.isBeforeQuestionMark) return true;
  const [first, second] = [getText(core, 0), getText(core, 1)];
  const isCleftSentence = core.filter(({ text }) => text === 'is').length > 1;
  if (isCleftSentence) return false;
  if (QUESTION_WORDS.has(first))
    return (
      first !== 'which' &&
      first !== 'who' &&
      (AUXILIARIES.has(second) || QUESTION_MODIFIERS.has(second))
    );
  if (!AUXILIARIES.has(first)) return false;
  // "Only then do you fire" is inverted for emphasis.
  if (hasText(clause, 'only')) return false;
  if (first === 'do' || first === 'did' || first === 'have')
    return ['i', 'we', 'you', 'they'].includes(second);
  return (
    INVERTED_SUBJECTS.has(second) || (core[0]?.pause === 'sentence' && hasDefiniteSubject(core))
  );
}

/** The index from which `clause` describes an intention or an unfinished act, or -1. */
export function findIntentionIndex(clause: readonly Word[]): number {
  const [first, second] = [getText(clause, 0), getText(clause, 1)];
  const isImperative =
    VERBS.has(first) && !UNCHANGED_PAST_FORMS.has(first) && ['the', 'it', 'your'].includes(second);
  if (isImperative || hasPhrase(clause, FUTURE_TIMES)) return 0;
  return clause.findIndex((word, index) => {
    const isProgressive =
      isIngForm(word.text) &&
      !POSITION_VERBS.has(word.text) &&
      (index === 0 || ['am', 'are', 'just'].includes(getText(clause, index - 1)));
    return (
      isProgressive ||
      (measurePhrase(clause, index, INTENTIONS) > 0 &&
        measurePhrase(clause, index, NON_INTENTIONS) === 0 &&
        getText(clause, index - 1) !== 'nobody')
    );
  });
}

/** The index from which `clause` reports a past act or another person's demand, or -1. */
export function findReportIndex(clause: readonly Word[]): number {
  return clause.findIndex((_, index) => measurePhrase(clause, index, REPORTS) > 0);
}
