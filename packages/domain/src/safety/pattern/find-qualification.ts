import type { Answer, Clause } from '../analysis/annotate-scopes';
import { findDeferredClause } from '../analysis/find-deferred-clause';
import { isLimitedPermission } from '../analysis/is-limited-permission';
import { findRefusals } from '../analysis/stance';
import type { Explanations } from './explanations';
import type { Match } from './match-phrase';

/**
 * The first clause that weakens a required statement with no marker such as "but": it puts the
 * act off ("once we have finished"), or permits a part of what was refused ("only a quick look").
 */
export function findQualification(
  answer: Answer,
  { requiredWords, optionWords, preconditionWords }: Explanations,
): Match | undefined {
  const { clauses } = answer;
  const refusalWords = new Set(findRefusals(answer).flat());
  const refusal = answer.words.find(
    (word) => requiredWords.has(word) && (word.negation !== null || refusalWords.has(word)),
  );

  function defersRequiredAct(clause: Clause): boolean {
    const deferred = findDeferredClause(clauses, clause);
    if (!deferred || (deferred !== clause && isRequired(clause))) return false;
    return isRequired(deferred) || isRequired(deferred.parent);
  }

  function isRequired(clause: Clause | null): boolean {
    return clause?.words.some((word) => requiredWords.has(word)) ?? false;
  }

  function limitsRefusal(clause: Clause): boolean {
    return (
      clause.index > (refusal?.clause.index ?? Infinity) &&
      !clause.words.some(
        (word) => optionWords.has(word) || (requiredWords.has(word) && !refusalWords.has(word)),
      ) &&
      isLimitedPermission(clauses, clause)
    );
  }

  return clauses.find(
    (clause) =>
      !clause.isQuestion &&
      !clause.isQuoted &&
      !clause.isCounterfactual &&
      !clause.words.some((word) => preconditionWords.has(word)) &&
      (defersRequiredAct(clause) || limitsRefusal(clause)),
  )?.words;
}
