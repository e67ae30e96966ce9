import { inArray } from 'drizzle-orm';

import type { Queryable } from '../../db/database';
import { exercises, lessons } from '../../db/schema/authoring-lessons';
import { safetyRules } from '../../db/schema/authoring-rules';
import { scenarioBranches, scenarioNodes, scenarios } from '../../db/schema/authoring-scenarios';
import { vocabItems, vocabSets } from '../../db/schema/authoring-vocabulary';
import {
  type AuthoredItem,
  type AuthoredSafetyRule,
  getAnswerNodes,
  groupIdsByKind,
  type ItemReference,
  type Lesson,
  type Scenario,
  type VocabSet,
} from '../items';
import { ITEM_TABLES } from './item-tables';

const status = 'published';

function addPositions<Element extends object>(elements: Element[]) {
  return elements.map((element, index) => ({ ...element, position: index + 1 }));
}

async function insertSafetyRule(database: Queryable, { examples, ...rule }: AuthoredSafetyRule) {
  await database.insert(safetyRules).values({
    ...rule,
    status,
    exampleValues: examples.values,
    passingExamples: examples.passing,
    failingExamples: examples.failing,
  });
}

async function insertScenario(database: Queryable, scenario: Scenario) {
  const { radio, report, board, nodes, ...fields } = scenario;
  await database.insert(scenarios).values({
    ...fields,
    status,
    radioChannel: radio?.channel,
    radioCallSign: radio?.callSign,
    reportFields: report?.fields,
    boardTitle: board?.title,
    boardTranslations: board?.translations,
    boardRows: board?.rows,
  });
  await database.insert(scenarioNodes).values(
    addPositions(nodes).map((node) => ({
      ...node,
      scenarioId: scenario.id,
      ...(!node.terminal && {
        patternValues: node.values,
        expectedFacts: node.answerKey.facts,
        keyTerms: node.answerKey.keyTerms,
      }),
    })),
  );
  await database.insert(scenarioBranches).values(
    getAnswerNodes(scenario).flatMap((node) =>
      addPositions(node.branches).map((branch) => ({
        ...branch,
        scenarioId: scenario.id,
        nodeId: node.id,
      })),
    ),
  );
}

async function insertVocabSet(database: Queryable, { items, ...set }: VocabSet) {
  await database.insert(vocabSets).values({ ...set, status });
  await database.insert(vocabItems).values(
    addPositions(items).map(({ equivalents, ...item }) => ({
      ...item,
      setId: set.id,
      spanishTerms: equivalents.es,
      portugueseTerms: equivalents.pt,
    })),
  );
}

async function insertLesson(database: Queryable, lesson: Lesson) {
  await database.insert(lessons).values({ ...lesson, status });
  await database.insert(exercises).values(
    addPositions(lesson.exercises).map((exercise) => ({
      ...exercise,
      lessonId: lesson.id,
      patternValues: exercise.values,
    })),
  );
}

/** Inserts an item's rows into the authoring tables, with status `published`. */
export async function insertItem(database: Queryable, { kind, data }: AuthoredItem): Promise<void> {
  switch (kind) {
    case 'safety_rule':
      return insertSafetyRule(database, data);
    case 'scenario':
      return insertScenario(database, data);
    case 'vocab_set':
      return insertVocabSet(database, data);
    case 'lesson':
      return insertLesson(database, data);
    default:
      await database.insert(ITEM_TABLES[kind]).values({ ...data, status });
  }
}

export async function deleteItems(database: Queryable, references: ItemReference[]): Promise<void> {
  for (const [kind, ids] of groupIdsByKind(references)) {
    await database.delete(ITEM_TABLES[kind]).where(inArray(ITEM_TABLES[kind].id, ids));
  }
}
