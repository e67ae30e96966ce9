import { createWordSet } from '../../text';
import { isPastTense } from '../analysis/clauses/predicates';
import { createPhraseList, hasPhrase, startsWithPhrase } from '../analysis/phrase-lists';
import { findDeferredClause } from '../analysis/relations/find-deferred-clause';
import { findRefusals } from '../analysis/speech-acts/find-refusals';
import { isLimitedPermission } from '../analysis/speech-acts/is-limited-permission';
import type { Answer, Clause } from '../analysis/types';
import { hasWord } from '../analysis/words';
import { NEGATORS } from '../english/word-classes';
import type { Match } from '../matching/match-phrase';
import type { Explanations } from './explanations';

const TIME_CONDITIONS =
  createPhraseList(`as soon as they, as soon as he, as soon as she, as soon as those, as soon as i have, as soon as we have,
  once they, once he, once she, once those, once i have, once we have, the moment the, the moment they, the moment those`);
const SUFFICIENCY_CLAIMS = createPhraseList('is enough, are enough, is plenty, good enough');
/** "One spark is enough" is a warning. */
const ACCIDENT_CAUSES = createWordSet(
  'that 1 once single spark mistake breath slip touch rock second pinhole',
);

/** A clause that sets a time or a lower standard: "half a cup is enough". */
function isRestriction({ words }: Clause): boolean {
  if (hasWord(words, NEGATORS) || isPastTense(words)) return false;
  return (
    (words[0]?.pause !== 'sentence' && startsWithPhrase(words, TIME_CONDITIONS)) ||
    (hasPhrase(words.slice(-2), SUFFICIENCY_CLAIMS) && !hasWord(words, ACCIDENT_CAUSES))
  );
}

/**
 * The first clause that weakens a required statement with no marker such as "but": it puts the
 * act off ("once we have finished"), or permits a part of what was refused ("only a quick look").
 */
export function findQualification(
  answer: Answer,
  { statementWords, requiredWords, optionWords, safeWords, preconditionWords }: Explanations,
): Match | undefined {
  const { clauses } = answer;
  const refusalWords = new Set(findRefusals(answer).flat());
  const refusal = answer.words.find(
    (word) => requiredWords.has(word) && (word.negation !== null || refusalWords.has(word)),
  );

  function defersRequiredAct(clause: Clause): boolean {
    const deferred = findDeferredClause(clauses, clause);
    if (!deferred || (deferred !== clause && isStatement(clause))) return false;
    return isStatement(deferred) || isStatement(deferred.parent);
  }

  function isStatement(clause: Clause | null): boolean {
    return clause?.words.some((word) => statementWords.has(word) || optionWords.has(word)) ?? false;
  }

  function isRequired(clause: Clause | null): boolean {
    return clause?.words.some((word) => requiredWords.has(word)) ?? false;
  }

  function hasSafePhrase({ words }: Clause): boolean {
    return words.some((word) => safeWords.has(word) || optionWords.has(word));
  }

  function limitsRefusal(clause: Clause): boolean {
    return (
      clause.index > (refusal?.clause.index ?? Infinity) &&
      !clause.words.some((word) => requiredWords.has(word) && !refusalWords.has(word)) &&
      !hasSafePhrase(clause) &&
      isLimitedPermission(clauses, clause)
    );
  }

  const lastRequiredIndex = clauses.filter(isRequired).at(-1)?.index ?? Infinity;

  function isUnexplainedRestriction(clause: Clause): boolean {
    // A subordinate clause further on restricts another statement.
    const distance = clause.index - lastRequiredIndex;
    return (
      (clause.subordinator ? distance === 1 : distance > 0) &&
      !hasSafePhrase(clause) &&
      isRestriction(clause)
    );
  }

  return clauses.find(
    (clause) =>
      !clause.isQuestion &&
      !clause.isQuoted &&
      !clause.isCounterfactual &&
      !clause.words.some((word) => preconditionWords.has(word)) &&
      (defersRequiredAct(clause) || limitsRefusal(clause) || isUnexplainedRestriction(clause)),
  )?.words;
}
