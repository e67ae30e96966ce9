import { createWordSet, getText } from '../../../text';
import { isIngForm, isPossibleVerb } from '../../english/verbs';
import { AUXILIARIES, PERSONAL_PRONOUNS } from '../../english/word-classes';
import { createPhraseList, isListedPhrase, startsWithPhrase } from '../phrase-lists';
import type { Word } from '../types';
import { getLastText, hasWord } from '../words';
import { replaceSegment, rewriteSegments, type SegmentRewrite } from './segments';

const NEGATIVE_SUBJECTS = createPhraseList('nobody, no 1, nothing, none of us, never');
const EMPHATIC_ASIDES =
  createPhraseList(`under any, under no, for any, in any, at any, on any, whatever you, whatever he, whatever they, whatever happens,
  whatever the, no matter, not even, not you, not me, and i mean, i repeat, repeat, with or without, ever, even if, even for, even with,
  including, and never, and i never, and will not, and can not, and i will not, and i can not`);
const CIRCUMSTANTIAL_ASIDES = createPhraseList('with, without, even, especially, while, in, at');
const SINGULAR_AUXILIARIES = createWordSet('is would will could can might');

/** "Do not, | under any circumstances, | move him". */
function interruptsNegation(opening: Word[], aside: Word[], rest: Word[]): boolean {
  const isNegatedAuxiliary =
    getLastText(opening) === 'not' && AUXILIARIES.has(getText(opening, opening.length - 2));
  return (
    (isNegatedAuxiliary || isListedPhrase(opening, NEGATIVE_SUBJECTS)) &&
    startsWithPhrase(aside, EMPHATIC_ASIDES) &&
    (isPossibleVerb(getText(rest, 0)) || AUXILIARIES.has(getText(rest, 0))) &&
    getText(rest, 1) !== 'not'
  );
}

/** "Firing now, | with his tag on the board, | would kill him". */
function followsGerundSubject(opening: Word[], aside: Word[], rest: Word[]): boolean {
  return (
    isIngForm(getText(opening, 0)) &&
    !hasWord(opening, AUXILIARIES) &&
    startsWithPhrase(aside, CIRCUMSTANTIAL_ASIDES) &&
    SINGULAR_AUXILIARIES.has(getText(rest, 0)) &&
    !PERSONAL_PRONOUNS.has(getText(rest, 1))
  );
}

function moveAside([opening, aside, rest]: readonly Word[][]): SegmentRewrite | null {
  if (!opening || aside?.[0]?.pause !== 'comma' || rest?.[0]?.pause !== 'comma') return null;
  const isInterrupted =
    interruptsNegation(opening, aside, rest) || followsGerundSubject(opening, aside, rest);
  if (!isInterrupted) return null;
  return { words: [...replaceSegment(opening, [...opening, ...rest]), ...aside], segmentCount: 3 };
}

/** Moves an aside behind the clause that it interrupts, so that its commas do not split that clause. */
export function moveParentheticals(words: readonly Word[]): Word[] {
  return rewriteSegments(words, moveAside);
}
