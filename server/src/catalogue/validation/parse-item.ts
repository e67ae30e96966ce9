import type { z } from '@hono/zod-openapi';

import type { AuthoredItem, SourceItem } from '../items';
import { authoredItemSchema } from '../schemas/catalogue-changes';
import { formatValue, type ValidationIssue } from './issues';

export type ParseResult = { item: AuthoredItem } | { issues: ValidationIssue[] };

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function addExpectedIntents(node: unknown): unknown {
  if (!isRecord(node) || node.terminal === true || !Array.isArray(node.branches)) return node;
  return { ...node, expectedIntents: node.branches.filter(isRecord).map(({ intent }) => intent) };
}

function addDerivedFields({ kind, data }: SourceItem): unknown {
  if (kind !== 'scenario' || !isRecord(data) || !Array.isArray(data.nodes)) return data;
  return { ...data, nodes: data.nodes.map(addExpectedIntents) };
}

function formatPath(data: unknown, keys: PropertyKey[]): string {
  let path = '';
  let value = data;
  for (const key of keys.map(String)) {
    if (Array.isArray(value)) {
      value = value[Number(key)];
      const elementId = isRecord(value) ? (value.id ?? value.intent) : undefined;
      path += `[${typeof elementId === 'string' ? elementId : key}]`;
    } else {
      value = isRecord(value) ? value[key] : undefined;
      path += path ? `.${key}` : key;
    }
  }
  return path;
}

function formatMessage(issue: z.core.$ZodIssue): string {
  const { code, input, message } = issue;
  if (input === undefined) return 'Required field is missing';
  if (code === 'unrecognized_keys') return message;
  const needsQuotes = code === 'invalid_type' && issue.expected === 'string' && input !== null;
  return `${message} (value: ${formatValue(input)})${needsQuotes ? '. Put the text in quotes' : ''}`;
}

/** zod reports a failed `object | null` as one issue that hides the object's own issues. */
function flattenIssue(issue: z.core.$ZodIssue): z.core.$ZodIssue[] {
  const objectIssues = issue.code === 'invalid_union' ? issue.errors[0] : undefined;
  if (!objectIssues) return [issue];
  return objectIssues.map((nested) => ({ ...nested, path: [...issue.path, ...nested.path] }));
}

export function parseItem(source: SourceItem): ParseResult {
  const result = authoredItemSchema.safeParse(
    { kind: source.kind, data: addDerivedFields(source) },
    { reportInput: true },
  );
  if (result.success) return { item: result.data };

  const issues = result.error.issues
    .flatMap(flattenIssue)
    // An issue in this derived field repeats one in `branches`.
    .filter(({ path }) => !path.includes('expectedIntents'))
    .map((issue) => ({
      path: formatPath(source.data, issue.path.slice(1)),
      message: formatMessage(issue),
    }));
  return { issues };
}
