// Instructions hold catalogue content only. The learner's text travels in a message of its own.
import type { UiLanguage } from '@caplamp/domain/common';
import { REQUEST_REPEAT_INTENT } from '@caplamp/domain/intent';
import { z } from 'zod';

import type { AnswerNode } from '../catalogue/items';
import type { FeedbackRequest, IntentRequest, SafetyCheckRequest } from './language-model';

/** Upper case, so that no authored intent can equal it. */
export const NO_INTENT = 'NONE';
export const MAX_COMMENT_COUNT = 2;

const COMMENT_LANGUAGES: Record<UiLanguage, string> = {
  en: 'simple English',
  es: 'Latin American Spanish, addressing the learner as "tú"',
  pt: 'Brazilian Portuguese, addressing the learner as "você"',
};

export interface Prompt<Reply> {
  instructions: string[];
  replySchema: z.ZodType<Reply>;
}

const commentsSchema = z.array(z.object({ quote: z.string(), comment: z.string() }));
export type QuotedComments = z.infer<typeof commentsSchema>;

/** `ids` constrain generation only: a reply with another id is valid, and the id is discarded. */
function createIdSchema(ids: string[]) {
  return z.string().meta({ enum: ids });
}

export function describeNode({ situation, speaker, promptText, task }: AnswerNode): string {
  return `Situation: ${situation}\n${speaker} says: ${promptText}\nThe learner's task: ${task}`;
}

export function createSafetyPrompt({ node, rules }: SafetyCheckRequest) {
  return {
    instructions: [
      'You check the answer of a mine worker in an English role-play against safety rules.',
      ...(node ? [describeNode(node)] : []),
      'Each rule has an id and describes a violation:',
      ...rules.map(({ id, pattern }) => `- ${id}: ${pattern}`),
      'List the id of every rule that the answer violates, or no id when it violates none.',
      'Bad grammar is not a violation. Neither is refusing unsafe work, naming a dangerous act in order to refuse it, or honestly reporting a past mistake.',
    ],
    replySchema: z.object({ violatedRuleIds: z.array(createIdSchema(rules.map(({ id }) => id))) }),
  };
}

export function createIntentPrompt({ node }: IntentRequest) {
  const intents = [...node.expectedIntents, REQUEST_REPEAT_INTENT, NO_INTENT];
  return {
    instructions: [
      'You match the answer of a mine worker in an English role-play to one intent.',
      describeNode(node),
      'The intents, with example answers:',
      ...node.branches.map(({ intent, examples }) => `- ${intent}: ${JSON.stringify(examples)}`),
      `- ${REQUEST_REPEAT_INTENT}: the answer only asks to hear the message again`,
      `- ${NO_INTENT}: the answer is off topic, is not in English, or fits no other intent`,
      'Judge the meaning. Ignore errors of grammar, spelling and speech recognition.',
    ],
    replySchema: z.object({ intent: createIdSchema(intents) }),
  };
}

const INSTRUCTIONS_BY_MEDIUM = {
  speech: [
    'The answer is speech: ignore punctuation, capitals and spelling.',
    'Safety is rated elsewhere.',
  ],
  // A lesson has no safety rules, so its feedback is the only safety check of a written answer.
  writing: [
    'The answer is writing: spelling counts.',
    'An answer that instructs or proposes an unsafe act scores at most 30. Quote that act first under "correct", with the safe instruction, and never under "maintain". Forbidding an unsafe act, or reporting a past one, is safe.',
  ],
};

export function createFeedbackPrompt({ rubric, language }: FeedbackRequest) {
  const { medium, level, task, modelAnswer, answerKey } = rubric;
  return {
    instructions: [
      'You rate the answer of a mine worker who is learning English.',
      task,
      `Reference: ${JSON.stringify({ cefrLevel: level, modelAnswer, ...answerKey })}`,
      'Each fact lists alternative phrases. A paraphrase counts.',
      'Score from 0 to 100: up to 55 for completing the task with its facts, 30 for clear English at the level, and 15 for technical vocabulary. An answer that is off topic or not in English scores 0.',
      ...INSTRUCTIONS_BY_MEDIUM[medium],
      `Give up to ${MAX_COMMENT_COUNT} items under "maintain" (done well) and up to ${MAX_COMMENT_COUNT} under "correct" (to change, with the better English wording). Invent no error.`,
      `"quote" is a few consecutive words copied exactly from the answer. "comment" is one short sentence about them in ${COMMENT_LANGUAGES[language]}.`,
      'Under "maintain", quote only words that the reference also has, in the same order.',
    ],
    replySchema: z.object({
      maintain: commentsSchema,
      correct: commentsSchema,
      score: z.int().min(0).max(100),
    }),
  };
}
