import { isRepeatRequest } from '../intent';
import {
  createCommentItems,
  findLanguageErrors,
  scoreAgainstAnswerKey,
  type FeedbackItem,
  type LanguageRule,
} from '../scoring';
import type { RolePlayContent } from './content';
import { getExpectedAnswer } from './expected-answer';
import { findOverAndOut, getRadioChecks } from './radio';
import { filterAttempts } from './state';
import type { TurnSummary } from './summarize-turn';
import { findVerifiedQuote } from './verified-quotes';

/** A learner acts on a few points, so each kind of feedback is capped. */
const MAX_ITEM_COUNT_PER_KIND = 2;
const MAX_LANGUAGE_ERROR_COUNT = 4;
const MAX_LISTED_TERM_COUNT = 6;

function listUsedTerms(summaries: readonly TurnSummary[]): string[] {
  return [...new Set(summaries.flatMap(({ keyResult }) => keyResult.usedTerms))];
}

/** A term that the learner used in any turn is not missed. */
export function listMissedTerms(summaries: readonly TurnSummary[]): string[] {
  const keyTerms = [...new Set(summaries.flatMap(({ keyResult }) => keyResult.missedTerms))];
  return scoreAgainstAnswerKey({
    transcript: summaries.map(({ record }) => record.transcript).join('\n'),
    answerKey: { facts: [], keyTerms },
    languageRules: [],
  }).missedTerms;
}

function createTermItems(
  kind: 'key_terms_used' | 'key_terms_missed',
  terms: string[],
): FeedbackItem[] {
  return terms.length === 0 ? [] : [{ kind, terms: terms.slice(0, MAX_LISTED_TERM_COUNT) }];
}

function removeDuplicates<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  const keys = items.map(getKey);
  return items.filter((item, index) => keys.indexOf(getKey(item)) === index);
}

/** Credits a required rule, which the quoted words meet; a forbidden rule is passed by silence. */
function listSafeFirstAttempts(
  content: RolePlayContent,
  summaries: readonly TurnSummary[],
  languageRules: readonly LanguageRule[],
): FeedbackItem[] {
  const credits = summaries
    .filter(({ turn }) => filterAttempts(turn, 'blocked', 'suggested').length === 0)
    .flatMap(
      ({ node, record }) =>
        findVerifiedQuote(content, node, record.transcript, languageRules) ?? [],
    );
  return removeDuplicates(credits, ({ ruleId }) => ruleId)
    .slice(0, MAX_ITEM_COUNT_PER_KIND)
    .map((credit) => ({ kind: 'safe_first_attempt', ...credit }));
}

/** Given only when every call had its call sign and its "over". */
function listRadioProcedure(
  content: RolePlayContent,
  summaries: readonly TurnSummary[],
): FeedbackItem[] {
  const calls = summaries
    .flatMap(({ node, turn }) =>
      filterAttempts(turn, 'accepted', 'blocked', 'unmatched').map((attempt) =>
        getRadioChecks(content, node, attempt),
      ),
    )
    .filter((checks) => checks.length > 0);
  const isKept = calls
    .flat()
    .every((check) => check.isPassed || check.ruleCode === 'radio_message');
  return calls.length > 0 && isKept ? [{ kind: 'radio_procedure', callCount: calls.length }] : [];
}

/** A request that only the language model recognized can hold any other remark, so it is omitted. */
function listRepeatRequests(
  { node, turn }: TurnSummary,
  languageRules: readonly LanguageRule[],
): FeedbackItem[] {
  return filterAttempts(turn, 'repeat_requested')
    .filter(({ transcript }) => isRepeatRequest(transcript, node))
    .filter(({ transcript }) => findLanguageErrors(transcript, languageRules).length === 0)
    .map(({ transcript }) => ({ kind: 'repeat_requested', quote: transcript }));
}

function listRetryCorrections({ node, turn, safetyError }: TurnSummary): FeedbackItem[] {
  const [attempt] = filterAttempts(turn, 'blocked');
  const ruleId = attempt?.violations[0]?.ruleId;
  if (safetyError || !attempt || !ruleId) return [];
  const correction = getExpectedAnswer(node, turn.intent).modelPhrase;
  return [{ kind: 'corrected_on_retry', ruleId, quote: attempt.transcript, correction }];
}

function listOverAndOut({ record }: TurnSummary): FeedbackItem[] {
  const quote = findOverAndOut(record.transcript);
  return quote === null ? [] : [{ kind: 'over_and_out', quote }];
}

function listMissedFacts({ record, keyResult, safetyError }: TurnSummary): FeedbackItem[] {
  if (safetyError || keyResult.missedFacts.length === 0) return [];
  return [{ kind: 'facts_missed', quote: record.transcript, facts: keyResult.missedFacts }];
}

function listLanguageErrors(summaries: readonly TurnSummary[]): FeedbackItem[] {
  const errors = summaries.flatMap(({ keyResult }) => keyResult.languageErrors);
  return removeDuplicates(errors, ({ languageRuleId }) => languageRuleId)
    .slice(0, MAX_LANGUAGE_ERROR_COUNT)
    .map((error) => ({ kind: 'language_error', ...error }));
}

function listModelComments(summaries: readonly TurnSummary[], list: 'maintain' | 'correct') {
  const comments = new Set(summaries.flatMap(({ turn }) => turn.feedback?.[list] ?? []));
  return createCommentItems([...comments].slice(0, MAX_ITEM_COUNT_PER_KIND));
}

export function buildMaintainList(
  content: RolePlayContent,
  summaries: readonly TurnSummary[],
  languageRules: readonly LanguageRule[],
): FeedbackItem[] {
  return [
    ...listSafeFirstAttempts(content, summaries, languageRules),
    ...listRadioProcedure(content, summaries),
    ...summaries.flatMap((summary) => listRepeatRequests(summary, languageRules)).slice(0, 1),
    ...createTermItems(
      'key_terms_used',
      listUsedTerms(summaries.filter(({ safetyError }) => !safetyError)),
    ),
    ...listModelComments(summaries, 'maintain'),
  ];
}

export function buildCorrectList(summaries: readonly TurnSummary[]): FeedbackItem[] {
  return [
    ...summaries.flatMap(listRetryCorrections),
    ...summaries.flatMap(listOverAndOut).slice(0, 1),
    ...listLanguageErrors(summaries),
    ...summaries.flatMap(listMissedFacts).slice(0, MAX_ITEM_COUNT_PER_KIND),
    ...createTermItems('key_terms_missed', listMissedTerms(summaries)),
    ...listModelComments(summaries, 'correct'),
  ];
}
