import { SCENARIO_DOMAINS } from '@caplamp/domain/common';
import { z } from '@hono/zod-openapi';

import {
  addOptionalTranslations,
  addTranslations,
  audioUrlSchema,
  contentIdSchema,
  contentTextSchema,
  levelSchema,
  workSettingSchema,
} from './common';
import { patternValuesSchema } from './safety-rule';

const illustrationSubjectSchema = z
  .enum([
    'haul_truck',
    'truck_fire',
    'power_line',
    'grader',
    'light_vehicle',
    'shovel',
    'blast',
    'lightning',
    'loader',
    'jumbo',
    'gas_monitor',
    'refuge_chamber',
    'rockfall',
    'ventilation_fan',
    'tag_board',
    'pump',
    'conveyor',
    'crusher',
    'mill',
    'tank',
    'flotation_cell',
    'reagent_drums',
    'tailings_dam',
    'lockout',
    'first_aid',
    'crew_meeting',
    'radio_operator',
    'truck_defect',
    'ladder',
    'cracked_wall',
    'windsock',
    'barricade',
    'permit',
  ])
  .openapi('IllustrationSubject');

const boardStatusSchema = z
  .enum([
    'available',
    'assigned',
    'running',
    'done',
    'waiting',
    'resting',
    'isolated',
    'out_of_service',
    'no_entry',
    'missing',
  ])
  .openapi('BoardStatus');

const boardRowSchema = z
  .strictObject({
    id: contentIdSchema,
    kind: z.enum(['crew', 'equipment', 'hazard']),
    status: boardStatusSchema,
    ...addOptionalTranslations({ label: contentTextSchema, detail: contentTextSchema }),
  })
  .openapi('BoardRow');

const reportFieldSchema = z
  .strictObject({
    id: contentIdSchema,
    /** The field's entry in the model report. */
    modelValue: contentTextSchema,
    /** Pattern lines that find the field's value in an answer. */
    pattern: contentTextSchema,
    ...addTranslations({
      label: contentTextSchema,
      /** What the learner sees at the scene. */
      fact: contentTextSchema,
      /** What the other party asks when the field is missing. */
      question: contentTextSchema,
    }),
  })
  .openapi('ReportField');

const branchSchema = z
  .strictObject({
    intent: contentIdSchema,
    nextNodeId: contentIdSchema,
    /** Complete, safe answers. The first is the text of the button offered after two misses. */
    examples: z.array(contentTextSchema).min(3),
    boardUpdates: z
      .array(
        z.strictObject({
          rowId: contentIdSchema,
          status: boardStatusSchema,
          ...addOptionalTranslations({ detail: contentTextSchema }),
        }),
      )
      .default([]),
  })
  .openapi('Branch');

const promptShape = {
  id: contentIdSchema,
  speaker: contentTextSchema,
  medium: z.enum(['in_person', 'radio', 'phone']),
  promptAudioUrl: audioUrlSchema,
};

const answerNodeSchema = z
  .strictObject({
    ...promptShape,
    terminal: z.literal(false),
    ...addTranslations({
      /** What the learner knows or sees at this turn. */
      situation: contentTextSchema,
      promptText: contentTextSchema,
      /** One line that says what to do. */
      task: contentTextSchema,
      hint: contentTextSchema,
      modelPhrase: contentTextSchema,
    }),
    values: patternValuesSchema.default({}),
    safetyRuleIds: z.array(contentIdSchema).default([]),
    answerKey: z.strictObject({
      /** Each fact lists its accepted phrases. The first is shown when the fact is missing. */
      facts: z.array(z.array(contentTextSchema).min(1)).min(1),
      keyTerms: z.array(contentTextSchema),
    }),
    /** The report fields that the other party needs before the next node. */
    reportFieldIds: z.array(contentIdSchema).default([]),
    expectedIntents: z.array(contentIdSchema).min(1),
    /** The first branch is the default, and the one that `modelPhrase` takes. */
    branches: z.array(branchSchema).min(1),
  })
  .openapi('AnswerNode');

// Unnamed: a union of named schemas gets an OpenAPI discriminator, which cannot be a boolean.
const terminalNodeSchema = z.strictObject({
  ...promptShape,
  terminal: z.literal(true),
  ...addTranslations({ promptText: contentTextSchema, outcome: contentTextSchema }),
});

export const scenarioSchema = z
  .strictObject({
    id: contentIdSchema,
    domain: z.enum(SCENARIO_DOMAINS),
    setting: workSettingSchema,
    level: levelSchema,
    illustration: illustrationSubjectSchema,
    ...addTranslations({
      title: contentTextSchema,
      role: contentTextSchema,
      goal: contentTextSchema,
    }),
    keyPhrases: z
      .array(
        z.strictObject({
          phrase: contentTextSchema,
          ...addTranslations({ note: contentTextSchema }),
        }),
      )
      .min(1),
    radio: z
      .strictObject({ channel: contentTextSchema, callSign: contentTextSchema })
      .nullable()
      .default(null),
    report: z
      .strictObject({ fields: z.array(reportFieldSchema).min(1) })
      .nullable()
      .default(null),
    board: z
      .strictObject({
        ...addOptionalTranslations({ title: contentTextSchema }),
        rows: z.array(boardRowSchema).min(1),
      })
      .nullable()
      .default(null),
    startNodeId: contentIdSchema,
    nodes: z
      .array(z.discriminatedUnion('terminal', [answerNodeSchema, terminalNodeSchema]))
      .min(2)
      .max(60),
  })
  .openapi('Scenario');
