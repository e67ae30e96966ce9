import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

import { importContent } from '../src/catalogue/import/import-content';
import type { Database } from '../src/db/database';

/** A small, valid course with at least one item of each kind. */
export const FIXTURE_DIRECTORY = fileURLToPath(new URL('content', import.meta.url));

export async function publishFixtureCatalogue(database: Database): Promise<void> {
  const { errors } = await importContent(database, FIXTURE_DIRECTORY);
  assert.deepEqual(errors, []);
}

/** An editable copy of the fixture course, deleted when the current test ends. */
export function copyFixtureContent() {
  const directory = mkdtempSync(path.join(tmpdir(), 'caplamp-content-'));
  cpSync(FIXTURE_DIRECTORY, directory, { recursive: true });
  onTestFinished(() => {
    rmSync(directory, { recursive: true });
  });

  const readFile = (filePath: string) => readFileSync(path.join(directory, filePath), 'utf8');

  function writeFile(filePath: string, contents: string | Buffer): void {
    writeFileSync(path.join(directory, filePath), contents);
  }

  function replaceText(filePath: string, searchText: string | RegExp, replacement: string): void {
    const text = readFile(filePath).replace(searchText, replacement);
    assert.notEqual(text, readFile(filePath), `${filePath} lacks ${String(searchText)}`);
    writeFile(filePath, text);
  }

  function removeFile(filePath: string): void {
    rmSync(path.join(directory, filePath));
  }

  return { directory, readFile, writeFile, replaceText, removeFile };
}
