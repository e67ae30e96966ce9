import { listReferenceTexts } from '@caplamp/domain/roleplay';
import { isQuotable } from '@caplamp/domain/scoring';
import { findPhrase, normalizeTranscript, type TextSpan } from '@caplamp/domain/text';

import type { AnswerNode } from '@/lib/api';

/** Authored English that shows a note's words in context. */
export interface Example {
  text: string;
  /** The note's words in `text`. */
  span: TextSpan | null;
}

/** A shorter quote, such as "south ramp, over", means little without its sentence. */
const MIN_CLAUSE_WORD_COUNT = 4;
const CLAUSE_START = /(^|[.,:!?]\s*)$/;
const CLAUSE_END = /^([.,:!?]|$)/;

function createExample(text: string, phrase: string): Example {
  return { text, span: findPhrase(normalizeTranscript(text), phrase) };
}

function isWholeClause({ text, span }: Example): boolean {
  return (
    span !== null &&
    text.slice(span.start, span.end).split(' ').length >= MIN_CLAUSE_WORD_COUNT &&
    CLAUSE_START.test(text.slice(0, span.start)) &&
    CLAUSE_END.test(text.slice(span.end))
  );
}

/** The model phrase that `quote` is a fragment of. Undefined when `quote` is a whole clause. */
export function findQuoteExample(
  nodes: readonly AnswerNode[],
  { ruleId, quote }: { ruleId: string; quote: string },
): Example | undefined {
  const quotedNodes = nodes.filter(
    (node) => node.safetyRuleIds.includes(ruleId) && isQuotable(quote, listReferenceTexts(node)),
  );
  const referenceTexts = quotedNodes.flatMap(listReferenceTexts);
  if (referenceTexts.some((text) => isWholeClause(createExample(text, quote)))) return undefined;

  const examples = quotedNodes.map(({ modelPhrase }) => createExample(modelPhrase, quote));
  return examples.find(({ span }) => span !== null) ?? examples[0];
}

/** The model phrase of the only node that expects all of `facts`. */
export function findFactExample(
  nodes: readonly AnswerNode[],
  facts: readonly string[],
): Example | undefined {
  const [node, ...otherNodes] = nodes.filter(({ answerKey }) =>
    facts.every((fact) => answerKey.facts.some(([firstPhrase]) => firstPhrase === fact)),
  );
  if (!node || otherNodes.length > 0) return undefined;
  return createExample(node.modelPhrase, facts[0] ?? '');
}

/** The first of `texts` that has `term`, or else the first of `texts`. */
export function findTermExample(texts: readonly string[], term: string): Example | undefined {
  const examples = texts.map((text) => createExample(text, term));
  return examples.find(({ span }) => span !== null) ?? examples[0];
}
