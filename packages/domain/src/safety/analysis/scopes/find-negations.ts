import { createWordSet, getText } from '../../../text';
import { isIngForm } from '../../english/verbs';
import { FUNCTION_WORDS } from '../../english/word-classes';
import { createPhraseList, findListedPhrase, hasPhrase } from '../phrase-lists';
import type { Negation, Word } from '../types';
import { findDenyingPredicate } from './find-denying-predicate';
import { endsScope, mayStartStatement } from './negation-boundaries';
import { classifyNegation, isNegatorAt, PROHIBITIVE_WORDS } from './negators';

const QUALIFIERS = createPhraseList(
  'fast, alone, too far, too much, too long, too hard, too deep, by yourself, on your own, for long, full speed, all the way, more than, it right, it long, it fully, it completely, windows down, window down, windows open, window open',
);
/** These qualify only at the end of a clause: "it did not move much". */
const FINAL_QUALIFIERS = createWordSet('much far loaded downhill roughly hard long');
const DENIAL_FRAMES = createPhraseList(
  'is no way, is no chance, not pretend, not saying, can not say, not promise, not guarantee',
);
const SCOPE_BREAKS = createWordSet('with near due only during despite');

/** "I cannot not report it", "there is no way I am not reporting it". */
function isSecondNegation(clause: readonly Word[], index: number): boolean {
  return getText(clause, index - 1) === 'not' || hasPhrase(clause.slice(0, index), DENIAL_FRAMES);
}

/** Whether the negator at `index` cancels an earlier one. A learner's "not see nothing" does not. */
function cancelsNegation(clause: readonly Word[], index: number): boolean {
  const text = getText(clause, index);
  // "It is not impossible to drive" permits the act. A learner's "no is dangerous drive" may not.
  if (PROHIBITIVE_WORDS.has(text))
    return getText(clause, index - 2) === 'is' && getText(clause, index - 1) === 'not';
  if (text === 'not' && isSecondNegation(clause, index)) return true;
  return !FUNCTION_WORDS.has(text) || text === 'without' || getText(clause, index - 1) === 'mean';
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
  // `latest` outlives its scope, because "or" resumes it: "do not lift him or move him".
  let latest: Negation | null = null;
  let active = inherited;
  return clause.map((word, index) => {
    if (isNegatorAt(clause, index)) {
      const qualifier = findQualifier(clause.slice(index + 2));
      // "Without" also cancels a negation whose scope has ended: "do not start it without a guard".
      const outer = word.text === 'without' ? latest : active;
      const isCancelled = outer?.kind === 'plain' && cancelsNegation(clause, index);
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
    // "No rubbing | just flushing".
    if (word.text === 'just' && isIngForm(getText(clause, index + 1))) active = null;
    if (active?.kind === 'plain' && mayStartStatement(clause, index, active))
      active = { ...active, kind: 'ambiguous' };
    const negation = active;
    if (active && endsScope(clause, index, clause.indexOf(active.negator))) active = null;
    return negation;
  });
}
