import { and, eq, inArray } from 'drizzle-orm';

import type { Queryable } from '../../db/database';
import { exercises } from '../../db/schema/authoring-lessons';
import { scenarioBranches, scenarioNodes } from '../../db/schema/authoring-scenarios';
import { vocabItems } from '../../db/schema/authoring-vocabulary';
import type { ItemKind, SourceItem } from '../items';
import { ITEM_TABLES } from './item-tables';

type Row = Record<string, unknown>;
type RowMapper = (row: Row) => Row;

const STRUCTURAL_COLUMNS = ['status', 'position', 'setId', 'lessonId', 'scenarioId', 'nodeId'];

/** A NULL column is read like a field that a content file leaves out. */
function toFields(row: Row): Row {
  return Object.fromEntries(
    Object.entries(row).filter(
      ([column, value]) => value !== null && !STRUCTURAL_COLUMNS.includes(column),
    ),
  );
}

function mapSafetyRule({ exampleValues, passingExamples, failingExamples, ...row }: Row): Row {
  const examples = { values: exampleValues, passing: passingExamples, failing: failingExamples };
  return toFields({ ...row, examples });
}

function mapVocabItem({ spanishTerms, portugueseTerms, ...row }: Row): Row {
  return toFields({ ...row, equivalents: { es: spanishTerms, pt: portugueseTerms } });
}

function mapExercise({ patternValues, ...row }: Row): Row {
  return toFields({ ...row, values: patternValues });
}

function mapNode({ patternValues, expectedFacts, keyTerms, ...row }: Row, branches: Row[]): Row {
  return toFields({
    ...row,
    values: patternValues,
    answerKey: row.terminal ? null : { facts: expectedFacts, keyTerms: keyTerms ?? [] },
    branches: branches.length > 0 ? branches.map(toFields) : null,
  });
}

async function createScenarioMapper(database: Queryable, ids: string[]): Promise<RowMapper> {
  const nodes = await database
    .select()
    .from(scenarioNodes)
    .where(inArray(scenarioNodes.scenarioId, ids))
    .orderBy(scenarioNodes.position, scenarioNodes.id);
  const branches = await database
    .select()
    .from(scenarioBranches)
    .where(inArray(scenarioBranches.scenarioId, ids))
    .orderBy(scenarioBranches.position, scenarioBranches.intent);
  const getBranches = (nodeId: string) => branches.filter((branch) => branch.nodeId === nodeId);

  return ({
    radioChannel,
    radioCallSign,
    reportFields,
    boardTitle,
    boardTranslations,
    boardRows,
    ...row
  }) =>
    toFields({
      ...row,
      radio: radioChannel === null ? null : { channel: radioChannel, callSign: radioCallSign },
      report: reportFields === null ? null : { fields: reportFields },
      board:
        boardTitle === null
          ? null
          : toFields({ title: boardTitle, translations: boardTranslations, rows: boardRows }),
      nodes: nodes
        .filter(({ scenarioId }) => scenarioId === row.id)
        .map((node) => mapNode(node, getBranches(node.id))),
    });
}

async function createVocabSetMapper(database: Queryable, ids: string[]): Promise<RowMapper> {
  const itemRows = await database
    .select()
    .from(vocabItems)
    .where(inArray(vocabItems.setId, ids))
    .orderBy(vocabItems.position, vocabItems.id);
  return (row) =>
    toFields({ ...row, items: itemRows.filter(({ setId }) => setId === row.id).map(mapVocabItem) });
}

async function createLessonMapper(database: Queryable, ids: string[]): Promise<RowMapper> {
  const exerciseRows = await database
    .select()
    .from(exercises)
    .where(inArray(exercises.lessonId, ids))
    .orderBy(exercises.position, exercises.id);
  return (row) =>
    toFields({
      ...row,
      exercises: exerciseRows.filter(({ lessonId }) => lessonId === row.id).map(mapExercise),
    });
}

async function createMapper(database: Queryable, kind: ItemKind, ids: string[]) {
  switch (kind) {
    case 'scenario':
      return createScenarioMapper(database, ids);
    case 'vocab_set':
      return createVocabSetMapper(database, ids);
    case 'lesson':
      return createLessonMapper(database, ids);
    case 'safety_rule':
      return mapSafetyRule;
    default:
      return toFields;
  }
}

/** Assembles the items with status `published` from their rows, in the shape of content files. */
export async function readItems(
  database: Queryable,
  kind: ItemKind,
  ids: string[],
): Promise<SourceItem[]> {
  const table = ITEM_TABLES[kind];
  const rows = await database
    .select()
    .from(table)
    .where(and(inArray(table.id, ids), eq(table.status, 'published')));
  const mapRow = await createMapper(database, kind, ids);
  return rows.map((row) => ({ kind, id: row.id, data: mapRow(row) }));
}
