import { findAssertedSpan } from '../safety';
import type { AnswerNode, RolePlayContent } from './content';
import { filterAttempts, type RolePlayState } from './state';

/** After this many answers the other party leaves the field empty, so no learner is trapped. */
const MAX_QUESTION_COUNT_PER_FIELD = 2;

const CLAUSE_BOUNDARY = /[.,;:!?](?!\d)|\n|\b(?:and|but|because|so|then|when|while)\b/i;

/** The words from the start of the clause up to `index`, such as "A fitter " before "cut". */
function getClausePrefix(transcript: string, index: number): string {
  return transcript.slice(0, index).split(CLAUSE_BOUNDARY).pop()?.trimStart() ?? '';
}

/** A filled field changes only on a node that asks for it, where the answer is the most direct. */
export function fillReport(
  { scenario, synonymGroups }: RolePlayContent,
  node: AnswerNode,
  reportValues: RolePlayState['reportValues'],
  transcript: string,
): RolePlayState['reportValues'] {
  const filledValues = { ...reportValues };
  for (const [fieldIndex, { id, pattern }] of (scenario.report?.fields ?? []).entries()) {
    if (id in reportValues && !node.reportFieldIds.includes(id)) continue;
    const span = findAssertedSpan({ transcript, pattern, synonymGroups, values: node.values });
    if (!span) continue;
    // The first field is the event, which needs its subject. The others are short values.
    const prefix = fieldIndex === 0 ? getClausePrefix(transcript, span.start) : '';
    filledValues[id] = prefix + transcript.slice(span.start, span.end);
  }
  return filledValues;
}

export function findFollowUpFieldId(node: AnswerNode, state: RolePlayState): string | null {
  const replies = filterAttempts(state.currentTurn, 'accepted');
  const isOpen = (fieldId: string) =>
    !(fieldId in state.reportValues) &&
    replies.filter((reply) => reply.followUpFieldId === fieldId).length <
      MAX_QUESTION_COUNT_PER_FIELD;
  return node.reportFieldIds.find(isOpen) ?? null;
}
