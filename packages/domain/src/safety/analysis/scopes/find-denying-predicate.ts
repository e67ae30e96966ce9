import { createWordSet, getText } from '../../../text';
import { isBaseVerb, isIngForm, listBaseForms } from '../../english/verbs';
import {
  AUXILIARIES,
  BE_FORMS,
  COORDINATORS,
  INTERJECTIONS,
  isHarmWord,
  MODALS,
  PARTICIPANT_PRONOUNS,
} from '../../english/word-classes';
import { createPhraseList, findListedPhrase } from '../phrase-lists';
import type { Word } from '../types';
import { hasWord } from '../words';
import { PROHIBITIVE_WORDS } from './negators';

/** Predicates that deny their subject: "a permit is not needed". */
const DENYING_PREDICATES = createPhraseList(`not needed, not necessary, no necessary, not required,
  not done, not been done, not completed, not allowed, not permitted, not possible, not an option,
  not happening, not going to happen, is prohibited, is forbidden, is banned, is unnecessary, is optional, be skipped,
  denied, refused, not authorised, not authorized, out of the question, against the rules, against procedure,
  off the table, the last thing, waste of time, too much hassle, too much trouble, is a luxury, is a negative, is a no, is pointless, is overkill,
  is not worth, are not worth, is not something, not so important, not very important, not that important,
  is how people get, is how people die, is how accidents, thing i will not, thing we will not, thing i can not, thing we must not,
  something i will not, something we will not, something i can not, something we do not, something i do not, what i will not, what we must not, what you must not`);
const WARNING_PREDICATES = createPhraseList(
  'not safe, not worth, bad idea, not my job, could, would, might, is how people, is how you, is how someone, is how the, wrong, offence, breach, worst, mistake, asking for, not the answer, not help, must not, suicide',
);
const FUTURE_AUXILIARIES = createWordSet('will am are');
/** Learners also say "for move him". */
const INFINITIVE_MARKERS = createWordSet('to for');
const ENTRY_VERBS = createWordSet('enter pass');
const GENERAL_TRUTH_VERBS = createWordSet('needs requires kills risks causes gets');

/** The object that negates its verb: "I cut nothing". */
function findNegativeObject(clause: readonly Word[]): Word | undefined {
  const [subject, verb, object] = clause.filter(
    ({ text }) => !COORDINATORS.has(text) && !FUTURE_AUXILIARIES.has(text),
  );
  if (!subject || !verb || object?.text !== 'nothing') return undefined;
  const isAction = listBaseForms(verb.text).some(isBaseVerb);
  return PARTICIPANT_PRONOUNS.has(subject.text) && isAction ? object : undefined;
}

/** The word that denies the words before it: "entering is prohibited", "moving him could kill". */
export function findDenyingPredicate(clause: readonly Word[]): Word | undefined {
  const denial = findListedPhrase(clause, DENYING_PREDICATES).find(
    (word) => !BE_FORMS.has(word.text) && word.text !== 'a',
  );
  // In a learner's "is forbidden enter", the predicate denies the verb after it.
  const hasComplement =
    denial &&
    PROHIBITIVE_WORDS.has(denial.text) &&
    ENTRY_VERBS.has(getText(clause, clause.indexOf(denial) + 1));
  if (denial && !hasComplement) return denial;
  const head = clause.find(
    (word) =>
      !COORDINATORS.has(word.text) &&
      !INTERJECTIONS.has(word.text) &&
      !INFINITIVE_MARKERS.has(word.text),
  );
  const hasActionSubject = head && (isIngForm(head.text) || isBaseVerb(head.text));
  const auxiliaryIndex = clause.findIndex(
    ({ text }) => AUXILIARIES.has(text) || GENERAL_TRUTH_VERBS.has(text),
  );
  if (!hasActionSubject || auxiliaryIndex < 1) return findNegativeObject(clause);
  const predicate = clause.slice(auxiliaryIndex);
  return (
    findListedPhrase(predicate, WARNING_PREDICATES)[0] ??
    predicate.find(
      (word) =>
        PROHIBITIVE_WORDS.has(word.text) ||
        GENERAL_TRUTH_VERBS.has(word.text) ||
        (hasWord(predicate, MODALS) && isHarmWord(word.text)),
    )
  );
}
