import { z } from '@hono/zod-openapi';

import { addTranslations, contentIdSchema, contentTextSchema } from './common';

/** The accepted phrases for each `{name}` in a pattern. The first phrase is shown to learners. */
export const patternValuesSchema = z.record(contentIdSchema, z.array(contentTextSchema).min(1));

export const synonymGroupSchema = z
  .strictObject({ id: contentIdSchema, phrases: z.array(contentTextSchema).min(1) })
  .openapi('SynonymGroup');

const safetyRuleShape = {
  id: contentIdSchema,
  /** Rules with one meaning and different patterns share a code. */
  code: contentIdSchema,
  detector: z.enum(['keyword_required', 'keyword_forbidden', 'ai_check']),
  severity: z.enum(['life_critical', 'procedure']),
  /** Pattern lines, or for `ai_check` a description of the violation for the language model. */
  pattern: z.string().trim().min(1).max(20_000),
  ...addTranslations({
    /** The safety banner's heading: "Isolation is not confirmed". */
    title: contentTextSchema,
    /** The safe practice, as an instruction: "Confirm the isolation". */
    practice: contentTextSchema,
    /** One sentence on why the rule matters. */
    description: contentTextSchema,
    correctionHint: contentTextSchema,
  }),
};

export const safetyRuleSchema = z.object(safetyRuleShape).openapi('SafetyRule');

/** Validation runs `examples`. They are not sent to phones. */
export const authoredSafetyRuleSchema = z.strictObject({
  ...safetyRuleShape,
  examples: z.strictObject({
    values: patternValuesSchema.default({}),
    passing: z.array(contentTextSchema).min(1),
    failing: z.array(contentTextSchema).min(1),
  }),
});

/** A frequent error of Spanish or Portuguese speakers. It gives feedback and never blocks. */
export const languageRuleSchema = z
  .strictObject({
    id: contentIdSchema,
    replacements: z
      .array(z.strictObject({ phrase: contentTextSchema, correction: contentTextSchema }))
      .min(1),
    ...addTranslations({ explanation: contentTextSchema }),
  })
  .openapi('LanguageRule');
