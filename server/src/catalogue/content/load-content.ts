import type { AuthoredItem, ItemReference, SourceItem } from '../items';
import { formatIssue, type ValidationIssue } from '../validation/issues';
import { createItemValidator } from '../validation/validate-item';
import { parseContentFile } from './parse-content-file';
import { type ContentFile, getContentPath, readContentFiles } from './read-content-files';

export interface Content {
  items: AuthoredItem[];
  drafts: SourceItem[];
  /** Each as `<file>: <path>: <message>`. */
  errors: string[];
}

export function formatErrors(reference: ItemReference, issues: ValidationIssue[]): string[] {
  return issues.map((issue) => `${getContentPath(reference)}: ${formatIssue(issue)}`);
}

export function parseContentFiles(files: ContentFile[]): Content {
  const content: Content = { items: [], drafts: [], errors: [] };
  for (const file of files) {
    const result = parseContentFile(file);
    if ('item' in result) content.items.push(result.item);
    else if ('issues' in result) content.errors.push(...formatErrors(file, result.issues));
    else content.drafts.push({ kind: file.kind, id: file.id, data: result.draft });
  }
  return content;
}

/** Reads a content directory and checks each published file against its schema only. */
export function loadContent(contentDirectory: string): Content {
  const { files, errors } = readContentFiles(contentDirectory);
  const content = parseContentFiles(files);
  return { ...content, errors: [...errors, ...content.errors] };
}

/** Keeps only the valid items. The default validation is the one that publishing runs. */
export function validateContent(
  { items, drafts, errors }: Content,
  createValidator = createItemValidator,
): Content {
  const validateItem = createValidator(items);
  const result: Content = { items: [], drafts, errors: [...errors] };
  for (const item of items) {
    const issues = validateItem(item);
    if (issues.length === 0) result.items.push(item);
    result.errors.push(...formatErrors({ kind: item.kind, id: item.data.id }, issues));
  }
  return result;
}
