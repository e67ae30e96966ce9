import { boolean, index, jsonb, text } from 'drizzle-orm/pg-core';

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

export const vocabSets = authoring.table(
  'vocab_sets',
  {
    ...createItemColumns(),
    process: text().notNull(),
    settings: workSettingEnum().array().notNull(),
    level: levelEnum().notNull(),
    title: text().notNull(),
    translations: createTranslationsColumn(),
  },
  (table) => [checkIdFormat(table.id), checkTranslations(table.translations)],
);

export const vocabItems = authoring.table(
  'vocab_items',
  {
    id: text().primaryKey(),
    setId: createParentIdColumn(() => vocabSets.id),
    position: createPositionColumn(),
    term: text().notNull(),
    definition: text().notNull(),
    example: text().notNull(),
    audioUrl: text(),
    safetyCritical: boolean().notNull(),
    spanishTerms: text().array().notNull(),
    portugueseTerms: text().array().notNull(),
    regionalVariants: jsonb().notNull().default([]),
    translations: createTranslationsColumn(),
  },
  (table) => [
    checkIdFormat(table.id),
    checkTranslations(table.translations),
    checkAudioUrl(table.audioUrl),
    index().on(table.setId),
  ],
);
