import { LESSON_SKILLS, PLACEMENT_SKILLS } from '@caplamp/domain/common';
import { sql } from 'drizzle-orm';
import { type AnyPgColumn, check, index, jsonb, text } from 'drizzle-orm/pg-core';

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

export const lessonSkillEnum = authoring.enum('lesson_skill', LESSON_SKILLS);
export const placementSkillEnum = authoring.enum('placement_skill', PLACEMENT_SKILLS);
export const questionTypeEnum = authoring.enum('question_type', [
  'choice',
  'gap',
  'audio_choice',
  'free_text',
]);

function createQuestionColumns() {
  return {
    type: questionTypeEnum().notNull(),
    prompt: text().notNull(),
    options: text().array(),
    answerKey: text(),
    acceptedAnswers: text().array().notNull().default([]),
    audioText: text(),
    audioUrl: text(),
    modelAnswer: text(),
    expectedFacts: jsonb().notNull().default([]),
  };
}

function checkQuestion(table: Record<'id' | 'audioUrl' | 'answerKey' | 'options', AnyPgColumn>) {
  return [
    checkIdFormat(table.id),
    checkAudioUrl(table.audioUrl),
    check('answer_key_is_an_option', sql`${table.answerKey} = ANY (${table.options})`),
  ];
}

export const lessons = authoring.table(
  'lessons',
  {
    ...createItemColumns(),
    skill: lessonSkillEnum().notNull(),
    level: levelEnum().notNull(),
    settings: workSettingEnum().array().notNull(),
    title: text().notNull(),
    introduction: text().notNull(),
    translations: createTranslationsColumn(),
    teachingPoints: jsonb().notNull(),
    document: jsonb(),
  },
  (table) => [checkIdFormat(table.id), checkTranslations(table.translations)],
);

export const exercises = authoring.table(
  'exercises',
  {
    id: text().primaryKey(),
    lessonId: createParentIdColumn(() => lessons.id),
    position: createPositionColumn(),
    ...createQuestionColumns(),
    safetyRuleIds: text().array(),
    patternValues: jsonb(),
    explanation: text().notNull(),
    translations: createTranslationsColumn(),
  },
  (table) => [
    ...checkQuestion(table),
    checkTranslations(table.translations),
    index().on(table.lessonId),
  ],
);

export const placementItems = authoring.table(
  'placement_items',
  {
    ...createItemColumns(),
    level: levelEnum().notNull(),
    skill: placementSkillEnum().notNull(),
    ...createQuestionColumns(),
    translations: jsonb(),
  },
  (table) => [...checkQuestion(table), checkTranslations(table.translations)],
);
