import { createWordSet, getText } from '../../../text';
import { isBaseVerb, VERBS } from '../../english/verbs';
import { AUXILIARIES, NEGATORS } from '../../english/word-classes';
import { createPhraseList, isListedPhrase, startsWithPhrase } from '../phrase-lists';
import type { Word } from '../types';
import { getLastText, hasWord } from '../words';

const OPPOSITE_VERDICTS = new Map([
  ['yes', 'no'],
  ['no', 'yes'],
]);
const EXCLAMATIONS =
  createPhraseList(`are you crazy, are you mad, are you joking, are you kidding, are you serious, absolutely not,
  not on your life, not a chance`);
/** Before most words, one of these negates those words: "never leave", "no way we wait". */
const FINAL_VERDICTS = createPhraseList('never, impossible, no way, no chance, no boss, no sir');
const TRAILING_WORDS = createWordSet('over mate');

/** Whether `clause` may repeat the order that the speaker was given: "cut his lock". */
function mayEchoOrder(clause: readonly Word[]): boolean {
  return clause.length > 1 && isBaseVerb(getText(clause, 0)) && !hasWord(clause, AUXILIARIES);
}

/** Whether `words` only reject something: "are you crazy", "no way". */
function isNegativeVerdict(words: readonly Word[]): boolean {
  return isListedPhrase(words, EXCLAMATIONS) || isListedPhrase(words, FINAL_VERDICTS);
}

/** Learners put the verdict after each option: "go out no | stay in the cab yes". */
function followsJudgedOption(rest: readonly Word[], clause: readonly Word[]): boolean {
  const opposite = OPPOSITE_VERDICTS.get(getLastText(clause));
  const hasOption = clause.some(({ text }) => isBaseVerb(text));
  return hasOption && rest.slice(1).some(({ text }) => text === opposite);
}

/** Whether a verdict starts or ends between `clause` and `rest`: "move him | no way | call the medic". */
export function isVerdictBoundary(rest: readonly Word[], clause: readonly Word[]): boolean {
  const startsVerdict =
    startsWithPhrase(rest, EXCLAMATIONS) ||
    isNegativeVerdict(rest.filter(({ text }) => !TRAILING_WORDS.has(text)));
  const endsVerdict =
    isNegativeVerdict(clause) && !clause[0]?.pause && !NEGATORS.has(getLastText(clause));
  return (
    (startsVerdict && mayEchoOrder(clause)) ||
    (endsVerdict && VERBS.has(getText(rest, 0))) ||
    followsJudgedOption(rest, clause)
  );
}

/** Whether `reply` rejects the order that `clause` echoes, with no punctuation between them. */
export function rejectsEchoedOrder(clause: readonly Word[], reply: readonly Word[]): boolean {
  return mayEchoOrder(clause) && reply[0]?.pause === null && isNegativeVerdict(reply);
}
