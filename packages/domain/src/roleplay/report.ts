import { findAssertedSpan } from '../safety';
import type { AnswerNode, RolePlayContent } from './content';
import { filterAttempts, type RolePlayState } from './state';

/** After this many answers the other party leaves the field empty, so no learner is trapped. */
const MAX_QUESTION_COUNT_PER_FIELD = 2;

/** A filled field changes only on a node that asks for it, where the answer is the most direct. */
export function fillReport(
  { scenario, synonymGroups }: RolePlayContent,
  node: AnswerNode,
  reportValues: RolePlayState['reportValues'],
  transcript: string,
): RolePlayState['reportValues'] {
  const filledValues = { ...reportValues };
  for (const { id, pattern } of scenario.report?.fields ?? []) {
    if (id in reportValues && !node.reportFieldIds.includes(id)) continue;
    const span = findAssertedSpan({ transcript, pattern, synonymGroups, values: node.values });
    if (span) filledValues[id] = transcript.slice(span.start, span.end);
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
