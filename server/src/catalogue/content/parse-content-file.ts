import { CORE_SCHEMA, type EventType, load, type State, YAMLException } from 'js-yaml';

import { formatValue } from '../validation/issues';
import { isRecord, parseItem, type ParseResult } from '../validation/parse-item';
import type { ContentFile } from './read-content-files';

/** YAML reads the unquoted `Truck #3` as "Truck" and a comment. */
function rejectTruncatedText(event: EventType, { kind, input, position, line }: State): void {
  if (event !== 'close' || kind !== 'scalar') return;
  const comment = /^[^\n'"] *(#[^\s#]+)/.exec(input.slice(position - 1))?.[1];
  if (comment) {
    throw new YAMLException(`"${comment}" starts a comment. Put the text in quotes (${line + 1})`);
  }
}

function parseDocument(file: ContentFile): ParseResult | { draft: unknown } {
  const document = load(file.text, { schema: CORE_SCHEMA, listener: rejectTruncatedText });
  if (!isRecord(document)) {
    return { issues: [{ path: '', message: 'Expected a YAML mapping of field names to values' }] };
  }

  const { status = 'published', ...data } = document;
  if (status === 'draft') return { draft: data };
  if (status !== 'published') {
    const message = `Expected "draft" or "published" (value: ${formatValue(status)})`;
    return { issues: [{ path: 'status', message }] };
  }

  const result = parseItem({ kind: file.kind, id: file.id, data });
  if ('item' in result && result.item.data.id !== file.id) {
    const message = `Expected the file name "${file.id}" (value: "${result.item.data.id}")`;
    return { issues: [{ path: 'id', message }] };
  }
  return result;
}

export function parseContentFile(file: ContentFile): ParseResult | { draft: unknown } {
  // Decoding turns each byte that is not UTF-8 into the replacement character.
  if (file.text.includes('\uFFFD')) {
    return { issues: [{ path: '', message: 'Invalid encoding. Save the file as UTF-8' }] };
  }
  try {
    return parseDocument(file);
  } catch (error) {
    if (!(error instanceof YAMLException)) throw error;
    return { issues: [{ path: '', message: `Invalid YAML: ${error.message}` }] };
  }
}
