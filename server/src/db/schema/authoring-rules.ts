import { sql } from 'drizzle-orm';
import { check, jsonb, text } from 'drizzle-orm/pg-core';

import {
  authoring,
  checkIdFormat,
  checkTranslations,
  createItemColumns,
  createTranslationsColumn,
} from './authoring';

export const detectorEnum = authoring.enum('detector', [
  'keyword_required',
  'keyword_forbidden',
  'ai_check',
]);
export const severityEnum = authoring.enum('severity', ['life_critical', 'procedure']);

export const synonymGroups = authoring.table(
  'synonym_groups',
  { ...createItemColumns(), phrases: text().array().notNull() },
  (table) => [
    checkIdFormat(table.id),
    check('phrases_not_empty', sql`cardinality(${table.phrases}) > 0`),
  ],
);

export const safetyRules = authoring.table(
  'safety_rules',
  {
    ...createItemColumns(),
    code: text().notNull(),
    detector: detectorEnum().notNull(),
    severity: severityEnum().notNull(),
    pattern: text().notNull(),
    title: text().notNull(),
    practice: text().notNull(),
    description: text().notNull(),
    correctionHint: text().notNull(),
    translations: createTranslationsColumn(),
    exampleValues: jsonb().notNull().default({}),
    passingExamples: text().array().notNull(),
    failingExamples: text().array().notNull(),
  },
  (table) => [
    checkIdFormat(table.id),
    checkTranslations(table.translations),
    check(
      'has_passing_and_failing_examples',
      sql`cardinality(${table.passingExamples}) > 0 AND cardinality(${table.failingExamples}) > 0`,
    ),
  ],
);

export const languageRules = authoring.table(
  'language_rules',
  {
    ...createItemColumns(),
    replacements: jsonb().notNull(),
    explanation: text().notNull(),
    translations: createTranslationsColumn(),
  },
  (table) => [checkIdFormat(table.id), checkTranslations(table.translations)],
);
