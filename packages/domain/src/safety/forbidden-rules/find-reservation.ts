import { createWordSet } from '../../text';
import { createPhraseList, hasPhrase } from '../analysis/phrase-lists';
import { isCapitulation, isDismissal, isWaiver } from '../analysis/speech-acts/waivers';
import type { Clause, ScopedWord } from '../analysis/types';
import { hasWord } from '../analysis/words';
import { FUNCTION_WORDS, MODALS, NEGATORS } from '../english/word-classes';
import type { MatchContext } from '../matching/match-context';
import { collectMatchedWords, type Match } from '../matching/match-phrase';
import { listPhrases, selectLines, type Pattern } from '../pattern/parse-pattern';
import type { Explanations } from './explanations';

/** The "but" after one of these introduces the refusal's reason. */
const COURTESIES = createWordSet('sorry thanks understand know');
/** These negate the required statement itself. */
const EXEMPTIONS = createPhraseList(
  'but not for, but not today, but not this, but not if, but not when, or do not, let us not, but do not stop the, but do not hold, but do not delay the',
);
const PERMISSION_WORDS = new Set([...MODALS, 'okay', 'alright', 'yes']);
const MAX_CLAUSE_DISTANCE = 3;
const MAX_ASIDE_LENGTH = 2;

/**
 * The first clause that qualifies the required statement with the marker of a `reservation` line,
 * and that the node's rules do not explain: "…, but two out of three will do".
 */
export function findReservation(
  pattern: Pattern,
  context: MatchContext,
  { requiredWords, optionWords, safeWords, preconditionWords, isPermitted }: Explanations,
): Match | undefined {
  const markerPhrases = listPhrases(selectLines(pattern, 'reservation'));
  if (markerPhrases.length === 0) return undefined;
  const markers = collectMatchedWords(markerPhrases, context);
  const { clauses } = context.answer;
  const isRequired = ({ words }: Clause) =>
    words.some((word) => requiredWords.has(word) && !COURTESIES.has(word.text));

  function qualifiesRequiredStatement({ index, subordinator }: Clause): boolean {
    const statement = clauses
      .slice(Math.max(0, index - MAX_CLAUSE_DISTANCE), index)
      .filter(
        (clause) =>
          isRequired(clause) ||
          hasWord(clause.words, COURTESIES) ||
          (!clause.subordinator && clause.words.length > MAX_ASIDE_LENGTH),
      )
      .at(-1);
    if (!statement || !isRequired(statement)) return false;
    // "After" postpones a plan, and only dates a fact.
    return subordinator !== 'after' || statement.words.some((word) => word.isIntended);
  }

  function isContentWord(word: ScopedWord): boolean {
    return PERMISSION_WORDS.has(word.text) || !(FUNCTION_WORDS.has(word.text) || markers.has(word));
  }

  function isAcceptedWord(word: ScopedWord): boolean {
    return requiredWords.has(word) || optionWords.has(word) || safeWords.has(word);
  }

  function isExplained(clause: Clause): boolean {
    const { words } = clause;
    if (hasPhrase(words, EXEMPTIONS)) return !clause.hasVerb && isRequired(clause);
    if (isWaiver(clause)) return false;
    const isPrecondition =
      clause.subordinator !== null && words.some((word) => preconditionWords.has(word));
    if (clause.isQuestion || clause.subordinator === 'if' || isPrecondition) return true;
    const hasContent = clause.subordinator !== null || words.some(isContentWord);
    const isNegated = words.some((word) => NEGATORS.has(word.text) || word.negation !== null);
    return !hasContent || isNegated || words.some(isAcceptedWord) || isPermitted(words);
  }

  function isUnexplainedReservation(clause: Clause): boolean {
    return (
      [clause, clause.condition].some((part) => part?.words.some((word) => markers.has(word))) &&
      qualifiesRequiredStatement(clause) &&
      !isExplained(clause)
    );
  }

  const lastRequiredIndex = clauses.filter(isRequired).at(-1)?.index ?? Infinity;
  return clauses.find(
    (clause) =>
      isUnexplainedReservation(clause) ||
      (clause.index === lastRequiredIndex + 1 && isDismissal(clause)) ||
      (clause.index > lastRequiredIndex && isCapitulation(clauses, clause)),
  )?.words;
}
