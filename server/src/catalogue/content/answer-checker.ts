import { findTextLengthError, MAX_FREE_TEXT_LENGTH } from '@caplamp/domain/common';
import { isRepeatRequest, matchIntent, REQUEST_REPEAT_INTENT } from '@caplamp/domain/intent';
import { checkSafetyRules } from '@caplamp/domain/safety';
import { z } from '@hono/zod-openapi';

import { getAnswerNodes } from '../items';
import { createRuleLibrary, getRules } from '../rule-library';
import { patternValuesSchema } from '../schemas/safety-rule';
import { formatIssue } from '../validation/issues';
import { validateRuleReferences } from '../validation/validate-rules';
import type { Content } from './load-content';

export type AnswerCheckResult =
  { violatedRuleCodes: string[]; intent: string | null } | { error: string };

const answerSchema = z.object({
  nodeId: z.string(),
  transcript: z
    .string()
    .refine(
      (text) => findTextLengthError(text, MAX_FREE_TEXT_LENGTH) !== 'too_long',
      `Expected at most ${MAX_FREE_TEXT_LENGTH} characters`,
    ),
});

const draftTextSchema = z.string().default('');
const draftListSchema = z.array(z.string()).default([]);
const draftScenarioSchema = z.object({ nodes: z.array(z.looseObject({ id: z.string() })) });

/** The fields that the checks read. A draft node may lack any of them. */
const draftNodeSchema = z.object({
  speaker: draftTextSchema,
  situation: draftTextSchema,
  promptText: draftTextSchema,
  task: draftTextSchema,
  hint: draftTextSchema,
  modelPhrase: draftTextSchema,
  values: patternValuesSchema.default({}),
  safetyRuleIds: draftListSchema,
  answerKey: z
    .object({ facts: z.array(draftListSchema).default([]), keyTerms: draftListSchema })
    .prefault({}),
  branches: z.array(z.object({ intent: z.string(), examples: draftListSchema })).default([]),
});

function formatSchemaError({ issues }: z.ZodError): string {
  return issues
    .map(({ path, message }) => formatIssue({ path: path.join('.'), message }))
    .join('; ');
}

function indexAnswerNodes({ items, drafts }: Content) {
  const publishedNodes = items.flatMap(({ kind, data }) =>
    kind === 'scenario' ? getAnswerNodes(data) : [],
  );
  const draftNodes = drafts
    .flatMap(({ data }) => draftScenarioSchema.safeParse(data).data?.nodes ?? [])
    .filter(({ terminal }) => !terminal);
  return new Map(
    [...draftNodes, ...publishedNodes].map((node) => [node.id, draftNodeSchema.safeParse(node)]),
  );
}

/** Returns a function that judges a `{nodeId, transcript}` as a phone does offline. */
export function createAnswerChecker(content: Content) {
  const nodesById = indexAnswerNodes(content);
  const library = createRuleLibrary(content.items);
  const { synonymGroups } = library;
  const validNodeIds = new Set<string>();

  return function checkAnswer(input: unknown): AnswerCheckResult {
    const answer = answerSchema.safeParse(input);
    if (!answer.success) return { error: formatSchemaError(answer.error) };
    const { nodeId, transcript } = answer.data;

    const parsedNode = nodesById.get(nodeId);
    if (!parsedNode) return { error: `Unknown nodeId "${nodeId}", or its file is invalid` };
    if (!parsedNode.success) return { error: `${nodeId}: ${formatSchemaError(parsedNode.error)}` };
    const node = parsedNode.data;
    const [ruleIssue] = validNodeIds.has(nodeId) ? [] : validateRuleReferences(node, library);
    if (ruleIssue) return { error: `${nodeId}: ${formatIssue(ruleIssue)}` };
    validNodeIds.add(nodeId);

    // A request for a repeat is not an attempt, so the phone runs no rule on it.
    if (isRepeatRequest(transcript, node)) {
      return { violatedRuleCodes: [], intent: REQUEST_REPEAT_INTENT };
    }

    const rules = getRules(library, node.safetyRuleIds);
    // An evaluation reads only one of these for thousands of answers, so each runs on access.
    return {
      get violatedRuleCodes() {
        const violations = checkSafetyRules({
          transcript,
          rules,
          synonymGroups,
          values: node.values,
        });
        return [...new Set(violations.map(({ ruleCode }) => ruleCode))];
      },
      get intent() {
        return matchIntent({ transcript, node, rules, synonymGroups });
      },
    };
  };
}
