import { getText } from '../../../text';
import { isBaseVerb } from '../../english/verbs';
import { ADVERBS, COORDINATORS, INTERJECTIONS } from '../../english/word-classes';
import type { Answer, ScopedWord } from '../types';

const FILLER_WORDS = new Set([...ADVERBS, ...COORDINATORS, ...INTERJECTIONS, 'the', 'our', 'yet']);

/** The "go" of "go, get the rescue team" only introduces the next clause. */
function introducesOrder(phrase: readonly ScopedWord[], { clauses }: Answer): boolean {
  const nextClause = clauses[(phrase.at(-1)?.clause.index ?? 0) + 1];
  const next = nextClause?.words.find(({ text }) => !COORDINATORS.has(text));
  if (getText(phrase, 0) !== 'go' || !next || next.pause === 'sentence') return false;
  return isBaseVerb(next.text) || next.text === 'to';
}

/** Whether `phrase` is all that its clauses say: "okay, go on then", "the driller is not". */
export function isCompleteClause(phrase: readonly ScopedWord[], answer: Answer): boolean {
  return (
    !introducesOrder(phrase, answer) &&
    phrase.every(({ clause }) =>
      clause.words.every((word) => phrase.includes(word) || FILLER_WORDS.has(word.text)),
    )
  );
}
