import { LESSON_SKILLS } from '@caplamp/domain/common';
import { z } from '@hono/zod-openapi';

import {
  addTranslations,
  audioUrlSchema,
  contentIdSchema,
  contentTextSchema,
  createTranslationsSchema,
  levelSchema,
  workSettingSchema,
} from './common';
import { patternValuesSchema } from './safety-rule';

const workplaceDocumentSchema = z
  .strictObject({
    kind: z.enum([
      'tag',
      'sign',
      'permit',
      'safety_data_sheet',
      'shift_log',
      'procedure',
      'report',
    ]),
    title: contentTextSchema,
    subtitle: contentTextSchema,
    fields: z.array(z.strictObject({ label: contentTextSchema, value: contentTextSchema })),
    /** In a shift log, each heading is the time of an entry. */
    sections: z.array(z.strictObject({ heading: contentTextSchema, text: contentTextSchema })),
  })
  .openapi('WorkplaceDocument');

/** The fields that a lesson exercise and a placement item have in common. */
export const questionShape = {
  id: contentIdSchema,
  type: z.enum(['choice', 'gap', 'audio_choice', 'free_text']),
  /** A `gap` prompt marks its one gap with `___`. */
  prompt: contentTextSchema,
  options: z.array(contentTextSchema).min(3).max(5).nullable().default(null),
  /** The text of the correct option or of the gap. Null for `free_text`. */
  answerKey: contentTextSchema.nullable().default(null),
  acceptedAnswers: z.array(contentTextSchema).default([]),
  /** What the learner hears. Required for `audio_choice`; it makes a `gap` a listening item. */
  audioText: contentTextSchema.nullable().default(null),
  audioUrl: audioUrlSchema,
  /** For `free_text`: a good answer, and the facts that it covers, each as accepted phrases. */
  modelAnswer: contentTextSchema.nullable().default(null),
  expectedFacts: z.array(z.array(contentTextSchema).min(1)).default([]),
};

const exerciseSchema = z
  .strictObject({
    ...questionShape,
    /** For `free_text`: the forbidden rules that the phone runs, and the values of their patterns. */
    safetyRuleIds: z.array(contentIdSchema).optional(),
    values: patternValuesSchema.optional(),
    explanation: contentTextSchema,
    translations: createTranslationsSchema({
      /** The instruction or question of the prompt, without the English that it tests. */
      prompt: contentTextSchema.optional(),
      explanation: contentTextSchema,
    }),
  })
  .openapi('Exercise');

export const lessonSchema = z
  .strictObject({
    id: contentIdSchema,
    skill: z.enum(LESSON_SKILLS),
    level: levelSchema,
    settings: z.array(workSettingSchema).min(1),
    ...addTranslations({ title: contentTextSchema, introduction: contentTextSchema }),
    teachingPoints: z
      .array(
        z.strictObject({
          example: contentTextSchema,
          ...addTranslations({ note: contentTextSchema }),
        }),
      )
      .min(1),
    document: z.union([workplaceDocumentSchema, z.null()]).default(null),
    exercises: z.array(exerciseSchema).min(1).max(30),
  })
  .openapi('Lesson');
