import { getTranslatedField, type UiLanguage } from '@caplamp/domain/common';
import {
  findUndecidedWording,
  getAnswerNode,
  getById,
  type Attempt,
  type RolePlayTurn,
} from '@caplamp/domain/roleplay';
import type { TextSpan } from '@caplamp/domain/text';

import type { AnswerNode, Scenario } from '@/lib/api';

import type {
  ReportField,
  RolePlayContent,
  RolePlayDraft,
  ScenarioNode,
} from './role-play-content';

export interface Prompt {
  node: ScenarioNode;
  /** Set when the prompt is the follow-up question for a report field. */
  field: ReportField | null;
}

export interface Answer {
  node: AnswerNode;
  turn: RolePlayTurn;
  attempt: Attempt;
  /** The words of an accepted answer that could not be confirmed as safe. */
  undecidedSpan: TextSpan | null;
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

function listTurnItems(content: RolePlayContent, turn: RolePlayTurn): ConversationItem[] {
  const { scenario } = content;
  return turn.attempts.flatMap((attempt, index) => {
    const node = getAnswerNode(scenario, turn.nodeId);
    const answer: AnswerItem = {
      kind: 'answer',
      key: `${node.id}:answer:${index}`,
      node,
      turn,
      attempt,
      undecidedSpan: findUndecidedWording(content, node, attempt),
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
  const items = turns.flatMap((turn) => listTurnItems(draft.content, turn));
  return includesCurrentTurn && isPromptedAfter(currentTurn.attempts.at(-1))
    ? [...items, getCurrentPrompt(draft)]
    : items;
}

/** The latest answer, if it has undecided words. */
export function findLatestUndecidedAnswer(items: ConversationItem[]): AnswerItem | null {
  const answer = items.filter((item) => item.kind === 'answer').at(-1);
  return answer?.undecidedSpan ? answer : null;
}

export function getPromptText({ node, field }: Prompt, language: UiLanguage): string {
  return field
    ? getTranslatedField(field, 'question', language)
    : getTranslatedField(node, 'promptText', language);
}
