import { describe, expect, it } from 'vitest';

import { copyFixtureContent, FIXTURE_DIRECTORY } from '../../../test/catalogue-fixtures';
import { CONTENT_DIRECTORY } from '../../paths';
import { createFileValidator } from '../validation/validate-item';
import { loadContent, validateContent } from './load-content';

const SET_FILE = 'vocab-sets/lockout-words.yaml';

function loadTransformedSet(transformText) {
  const content = copyFixtureContent();
  content.writeFile(SET_FILE, transformText(content.readFile(SET_FILE)));
  return loadContent(content.directory);
}

describe('loadContent', () => {
  it.each([
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    [
      'spaces around a quoted value',
      (text) => text.replace('title: Lockout', `title: ' Lockout '`),
    ],
    ['a trailing comment', (text) => text.replace('level: A1', 'level: A1 # first set')],
    ['a commented-out line', (text) => text.replace('level: A1', 'level: A1\n#level: A2')],
  ])('reads a file with %s like the clean file', (_name, transformText) => {
    expect(loadTransformedSet(transformText)).toEqual(loadContent(FIXTURE_DIRECTORY));
  });

  it.each(['No', '14:30', '2027-01-09'])('reads the unquoted %s as text', (term) => {
    const { items } = loadTransformedSet((text) => text.replace('term: padlock', `term: ${term}`));

    expect(items.find(({ kind }) => kind === 'vocab_set').data.items[0].term).toBe(term);
  });

  it.each([
    ['term: padlock', 'term: 1.50', /items\[padlock\]\.term: .*\(value: 1\.5\)\. Put the text in/],
    ['term: padlock', 'term: lock #3', /"#3" starts a comment/],
    ['level: A1', 'level: A3', /level: .*\(value: "A3"\)/],
    ['level: A1', '', /level: Required field is missing/],
    ['level: A1', 'level: A1\nlevel: A2', /duplicated mapping key/],
    ['level: A1', 'level: A1\nstatus: Draft', /status: Expected "draft" or "published"/],
    ['regionalVariants:', 'regionalVariant:', /Unrecognized key: "regionalVariant"/],
    ['id: lockout-words', 'id: lockout', /id: Expected the file name "lockout-words"/],
    ['id: padlock', 'id: constructor', /"constructor" is reserved/],
    [/.*/s, '', /Expected a YAML mapping/],
  ])('reports %s replaced by %j', (searchText, replacement, expectedError) => {
    const { errors } = loadTransformedSet((text) => text.replace(searchText, replacement));

    expect(errors).toEqual([expect.stringMatching(expectedError)]);
  });

  it.each(['latin1', 'utf16le'])('reports a file saved as %s', (encoding) => {
    const { errors } = loadTransformedSet((text) => Buffer.from(text, encoding));

    expect(errors).toEqual([`${SET_FILE}: Invalid encoding. Save the file as UTF-8`]);
  });

  it("names the field at fault inside a lesson's document", () => {
    const content = copyFixtureContent();
    content.replaceText('lessons/handover-note.yaml', 'value: Pump 4', 'value: 4');

    expect(loadContent(content.directory).errors).toEqual([
      expect.stringContaining('lessons/handover-note.yaml: document.fields[0].value:'),
    ]);
  });

  it('reports a YAML file that it would not read', () => {
    const content = copyFixtureContent();
    content.writeFile('lessons/extra.yml', 'id: extra');

    expect(loadContent(content.directory).errors).toEqual([
      expect.stringContaining('lessons/extra.yml: Expected <id>.yaml'),
    ]);
  });

  it('sets an incomplete draft aside without errors', () => {
    expect(loadTransformedSet(() => 'status: draft')).toMatchObject({
      drafts: [{ kind: 'vocab_set', id: 'lockout-words' }],
      errors: [],
    });
  });
});

describe('the course in server/content', () => {
  it('is valid', { timeout: 120_000 }, () => {
    const { items, errors } = validateContent(loadContent(CONTENT_DIRECTORY), createFileValidator);

    expect(errors).toEqual([]);
    expect(items).not.toEqual([]);
  });
});
