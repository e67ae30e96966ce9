import type { Level } from '@caplamp/domain/common';

import type { PlacementItem } from '../catalogue/items';
import {
  findAnswerNode,
  findExercise,
  findPublishedItems,
} from '../catalogue/published/find-published';
import type { Queryable } from '../db/database';
import type { Rubric } from '../gateways/language-model';
import { describeNode } from '../gateways/language-model-prompts';

type Question = Pick<PlacementItem, 'type' | 'prompt' | 'modelAnswer' | 'expectedFacts'>;
type QuestionReference = { nodeId: string } | { exerciseId: string } | { placementItemId: string };

function createQuestionRubric(
  { type, prompt, modelAnswer, expectedFacts }: Question,
  level: Level,
  medium: Rubric['medium'],
): Rubric | null {
  if (type !== 'free_text') return null;
  const answerKey = { facts: expectedFacts, keyTerms: [] };
  return { medium, level, task: `The learner's task: ${prompt}`, modelAnswer, answerKey };
}

/** Null unless `reference` names a published answer node or free-text question. */
export async function findRubric(
  database: Queryable,
  reference: QuestionReference,
): Promise<Rubric | null> {
  if ('exerciseId' in reference) {
    const match = await findExercise(database, reference.exerciseId);
    return match && createQuestionRubric(match.exercise, match.lesson.level, 'writing');
  }

  if ('placementItemId' in reference) {
    const ids = [reference.placementItemId];
    const [item] = await findPublishedItems(database, 'placement_item', ids);
    return item ? createQuestionRubric(item, item.level, 'speech') : null;
  }

  const match = await findAnswerNode(database, reference.nodeId);
  if (!match) return null;
  return {
    medium: 'speech',
    level: match.scenario.level,
    task: describeNode(match.node),
    modelAnswer: match.node.modelPhrase,
    answerKey: match.node.answerKey,
    node: match.node,
  };
}

/** For an answer whose question has left the catalogue. `title` is that of its lesson. */
export function createLanguageOnlyRubric(title: string, level: Level | null): Rubric {
  return {
    medium: 'writing',
    level,
    task: `The task was part of "${title}". Its text is unknown: assume that the answer completes it.`,
    modelAnswer: null,
    answerKey: { facts: [], keyTerms: [] },
  };
}
