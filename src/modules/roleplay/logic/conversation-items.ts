import { getTranslatedField, type UiLanguage } from '@caplamp/domain/common';
import { getAnswerNode, getById, type Attempt, type RolePlayTurn } from '@caplamp/domain/roleplay';

import type { AnswerNode, Scenario } from '@/lib/api';

import type { ReportField, RolePlayDraft, ScenarioNode } from './role-play-content';

export interface Prompt {
  node: ScenarioNode;
  /** Set when the prompt is the follow-up question for a report field. */
  field: ReportField | null;
}

export interface Answer {
  node: AnswerNode;
  turn: RolePlayTurn;
  attempt: Attempt;
}

type PromptItem = Prompt & { kind: 'prompt'; key: string };
export type AnswerItem = Answer & { kind: 'answer'; key: string };
type ConversationItem = PromptItem | AnswerItem;

/** The other party speaks after every answer but a blocked one, which gets the safety banner. */
function isPromptedAfter(previousAttempt: Attempt | undefined): boolean {
  return previousAttempt?.outcome !== 'blocked';
}

function createPromptItem(
  scenario: Scenario,
  turn: RolePlayTurn,
  attemptIndex: number,
  fieldId: string | null,
): PromptItem {
  return {
    kind: 'prompt',
    key: `${turn.nodeId}:prompt:${attemptIndex}`,
    node: getById(scenario.nodes, turn.nodeId),
    field: scenario.report?.fields.find(({ id }) => id === fieldId) ?? null,
  };
}

function listTurnItems(scenario: Scenario, turn: RolePlayTurn): ConversationItem[] {
  return turn.attempts.flatMap((attempt, index) => {
    const node = getAnswerNode(scenario, turn.nodeId);
    const answer: AnswerItem = {
      kind: 'answer',
      key: `${node.id}:answer:${index}`,
      node,
      turn,
      attempt,
    };
    return isPromptedAfter(turn.attempts[index - 1])
      ? [createPromptItem(scenario, turn, index, attempt.followUpFieldId), answer]
      : [answer];
  });
}

/** The prompt that the next answer replies to. */
export function getCurrentPrompt({ content, state }: RolePlayDraft): PromptItem {
  const { currentTurn, followUpFieldId } = state;
  return createPromptItem(
    content.scenario,
    currentTurn,
    currentTurn.attempts.length,
    followUpFieldId,
  );
}

export function listConversationItems(
  draft: RolePlayDraft,
  includesCurrentTurn: boolean,
): ConversationItem[] {
  const { completedTurns, currentTurn } = draft.state;
  const turns = includesCurrentTurn ? [...completedTurns, currentTurn] : completedTurns;
  const items = turns.flatMap((turn) => listTurnItems(draft.content.scenario, turn));
  return includesCurrentTurn && isPromptedAfter(currentTurn.attempts.at(-1))
    ? [...items, getCurrentPrompt(draft)]
    : items;
}

export function getPromptText({ node, field }: Prompt, language: UiLanguage): string {
  return field
    ? getTranslatedField(field, 'question', language)
    : getTranslatedField(node, 'promptText', language);
}
