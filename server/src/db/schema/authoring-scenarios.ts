import { SCENARIO_DOMAINS } from '@caplamp/domain/common';
import { sql } from 'drizzle-orm';
import { boolean, check, foreignKey, jsonb, primaryKey, text, unique } from 'drizzle-orm/pg-core';

import {
  authoring,
  checkAudioUrl,
  checkIdFormat,
  checkTranslations,
  createItemColumns,
  createParentIdColumn,
  createPositionColumn,
  createTranslationsColumn,
} from './authoring';
import { levelEnum, workSettingEnum } from './enums';

export const scenarioDomainEnum = authoring.enum('scenario_domain', SCENARIO_DOMAINS);
export const mediumEnum = authoring.enum('medium', ['in_person', 'radio', 'phone']);

export const scenarios = authoring.table(
  'scenarios',
  {
    ...createItemColumns(),
    domain: scenarioDomainEnum().notNull(),
    setting: workSettingEnum().notNull(),
    level: levelEnum().notNull(),
    illustration: text().notNull(),
    title: text().notNull(),
    role: text().notNull(),
    goal: text().notNull(),
    translations: createTranslationsColumn(),
    keyPhrases: jsonb().notNull(),
    radioChannel: text(),
    radioCallSign: text(),
    reportFields: jsonb(),
    boardTitle: text(),
    boardTranslations: jsonb(),
    boardRows: jsonb(),
    startNodeId: text().notNull(),
  },
  (table) => [
    checkIdFormat(table.id),
    checkTranslations(table.translations),
    check(
      'radio_has_channel_and_call_sign',
      sql`(${table.radioChannel} IS NULL) = (${table.radioCallSign} IS NULL)`,
    ),
    check(
      'board_has_title_and_rows',
      sql`(${table.boardTitle} IS NULL) = (${table.boardRows} IS NULL)`,
    ),
  ],
);

export const scenarioNodes = authoring.table(
  'scenario_nodes',
  {
    id: text().primaryKey(),
    scenarioId: createParentIdColumn(() => scenarios.id),
    position: createPositionColumn(),
    terminal: boolean().notNull().default(false),
    speaker: text().notNull(),
    medium: mediumEnum().notNull(),
    promptText: text().notNull(),
    promptAudioUrl: text(),
    situation: text(),
    task: text(),
    hint: text(),
    modelPhrase: text(),
    outcome: text(),
    translations: createTranslationsColumn(),
    safetyRuleIds: text().array(),
    patternValues: jsonb(),
    expectedFacts: jsonb(),
    keyTerms: text().array(),
    reportFieldIds: text().array(),
  },
  (table) => [
    checkIdFormat(table.id),
    checkTranslations(table.translations),
    checkAudioUrl(table.promptAudioUrl),
    unique('scenario_nodes_scenario_id_id_unique').on(table.scenarioId, table.id),
    check(
      'only_terminal_node_has_outcome',
      sql`${table.terminal} = (${table.outcome} IS NOT NULL)`,
    ),
    check(
      'answer_node_has_situation_task_hint_model_phrase_expected_facts',
      sql`${table.terminal} OR num_nulls(${table.situation}, ${table.task}, ${table.hint}, ${table.modelPhrase}, ${table.expectedFacts}) = 0`,
    ),
  ],
);

export const scenarioBranches = authoring.table(
  'scenario_branches',
  {
    scenarioId: text().notNull(),
    nodeId: text().notNull(),
    intent: text().notNull(),
    position: createPositionColumn(),
    nextNodeId: text().notNull(),
    examples: text().array().notNull(),
    boardUpdates: jsonb().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.scenarioId, table.nodeId, table.intent] }),
    check('has_three_examples', sql`cardinality(${table.examples}) >= 3`),
    foreignKey({
      name: 'node_is_in_scenario',
      columns: [table.scenarioId, table.nodeId],
      foreignColumns: [scenarioNodes.scenarioId, scenarioNodes.id],
    })
      .onDelete('cascade')
      .onUpdate('cascade'),
    // The migration that adds the triggers defers this constraint, which Drizzle cannot declare.
    foreignKey({
      name: 'next_node_is_in_scenario',
      columns: [table.scenarioId, table.nextNodeId],
      foreignColumns: [scenarioNodes.scenarioId, scenarioNodes.id],
    }).onUpdate('cascade'),
  ],
);
