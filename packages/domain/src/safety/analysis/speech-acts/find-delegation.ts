import { createWordSet } from '../../../text';
import { isClearVerb } from '../../english/verbs';
import { MODALS, NEGATORS } from '../../english/word-classes';
import { createPhraseList, hasPhrase } from '../phrase-lists';
import type { Answer, Clause, ScopedWord } from '../types';
import { getLastText, hasText, hasWord } from '../words';

const PRO_VERBS = createPhraseList('do it, do that, does it, to help you, on your own');
/** "We do it properly" and "do it later" pass nothing on. */
const OWN_PLAN_WORDS = createWordSet(
  'i we us only later after first then properly safely right way book procedure',
);
const TRAILING_WORDS = createWordSet('though instead mate boss');
const MAX_ELLIPSIS_LENGTH = 4;

/** "Dave will", "but the apprentice can". */
function endsWithModal({ words }: Clause): boolean {
  const core = words.filter(({ text }) => !TRAILING_WORDS.has(text));
  return (
    core.length > 1 &&
    core.length <= MAX_ELLIPSIS_LENGTH &&
    MODALS.has(getLastText(core)) &&
    !core.some(({ text }) => isClearVerb(text))
  );
}

/** The next clause, when it passes on the negated act of `verb`: "I will not go in, | you do it". */
export function findDelegation({ clauses }: Answer, verb: ScopedWord): ScopedWord[] {
  const next = clauses[verb.clause.index + 1];
  const { words } = verb.clause;
  const isDeclined = verb.negation && hasText(words, 'i');
  if (!isDeclined || !next || next.subordinator || next.isQuestion || next.isCounterfactual)
    return [];
  const isPassedOn = hasPhrase(next.words, PRO_VERBS) || endsWithModal(next);
  const isOwnPlan = hasWord(next.words, OWN_PLAN_WORDS);
  return isPassedOn && !isOwnPlan && !hasWord(next.words, NEGATORS) ? next.words : [];
}
