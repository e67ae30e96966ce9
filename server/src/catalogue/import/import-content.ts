import { createHash } from 'node:crypto';

import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import { type Database, type Queryable, runTransaction } from '../../db/database';
import {
  catalogueAuthorEdits,
  catalogueImports,
  catalogueValidationErrors,
} from '../../db/schema/catalogue';
import { deleteItems, insertItem } from '../authoring/write-items';
import {
  type Content,
  formatErrors,
  parseContentFiles,
  validateContent,
} from '../content/load-content';
import { type ContentFile, getContentPath, readContentFiles } from '../content/read-content-files';
import { getItemKey, getReferenceKey, groupIdsByKind, type ItemReference } from '../items';
import { publishChanges } from '../published/publish-changes';
import { createStructureValidator } from '../validation/validate-item';

interface ImportResult {
  importedFileCount: number;
  removedFileCount: number;
  /** New and changed files that were skipped because an author has edited their item. */
  skippedFiles: string[];
  errors: string[];
}

/** Compares `files` with the previous import by hash, without parsing them. */
async function planImport(database: Queryable, files: ContentFile[]) {
  const imports = await database.select().from(catalogueImports);
  const authorEdits = await database.select().from(catalogueAuthorEdits);

  const importedHashes = new Map(imports.map((row) => [getReferenceKey(row), row.fileHash]));
  const fileKeys = new Set(files.map(getReferenceKey));
  const editedKeys = new Set(authorEdits.map(getReferenceKey));
  const isEdited = (reference: ItemReference) => editedKeys.has(getReferenceKey(reference));

  const changedFiles = files
    .map(({ kind, id, text }) => ({
      kind,
      id,
      fileHash: createHash('sha256').update(text).digest('hex'),
    }))
    .filter((file) => importedHashes.get(getReferenceKey(file)) !== file.fileHash);
  return {
    changedFiles: changedFiles.filter((file) => !isEdited(file)),
    removedFiles: imports.filter((row) => !fileKeys.has(getReferenceKey(row)) && !isEdited(row)),
    skippedFiles: changedFiles.filter(isEdited).map(getContentPath),
  };
}

async function deleteReferences(
  transaction: Queryable,
  table: typeof catalogueImports | typeof catalogueAuthorEdits,
  references: ItemReference[],
): Promise<void> {
  for (const [kind, ids] of groupIdsByKind(references)) {
    await transaction.delete(table).where(and(eq(table.kind, kind), inArray(table.id, ids)));
  }
}

async function writeContent(
  transaction: Queryable,
  files: ContentFile[],
  { items, drafts, errors }: Content,
): Promise<ImportResult> {
  // Every edit writes to this table, so the lock waits for open edits and for other imports.
  await transaction.execute(sql`SET LOCAL lock_timeout = '30s'`);
  await transaction.execute(sql`LOCK TABLE ${catalogueAuthorEdits} IN EXCLUSIVE MODE`);
  const { changedFiles, removedFiles, skippedFiles } = await planImport(transaction, files);

  const itemsByKey = new Map(items.map((item) => [getItemKey(item), item]));
  const validKeys = new Set([...itemsByKey.keys(), ...drafts.map(getReferenceKey)]);
  const importedFiles = changedFiles.filter((file) => validKeys.has(getReferenceKey(file)));
  const replacedItems = [...importedFiles, ...removedFiles];

  await deleteItems(transaction, replacedItems);
  await deleteReferences(transaction, catalogueImports, replacedItems);
  for (const item of importedFiles.flatMap((file) => itemsByKey.get(getReferenceKey(file)) ?? [])) {
    await insertItem(transaction, item);
  }
  if (importedFiles.length > 0) await transaction.insert(catalogueImports).values(importedFiles);
  // The triggers have recorded the statements above as an author's.
  await deleteReferences(transaction, catalogueAuthorEdits, replacedItems);

  return {
    importedFileCount: importedFiles.length,
    removedFileCount: removedFiles.length,
    skippedFiles,
    errors,
  };
}

async function importFiles(database: Database, files: ContentFile[]): Promise<ImportResult> {
  const { changedFiles, removedFiles, skippedFiles } = await planImport(database, files);
  if (changedFiles.length === 0 && removedFiles.length === 0) {
    return { importedFileCount: 0, removedFileCount: 0, skippedFiles, errors: [] };
  }
  // The pattern checks are the slow ones, and publishing runs them anyway.
  const content = validateContent(parseContentFiles(files), createStructureValidator);
  return runTransaction(database, (transaction) => writeContent(transaction, files, content));
}

async function listWithheldFileErrors(database: Database): Promise<string[]> {
  const { kind, id } = catalogueValidationErrors;
  const rows = await database
    .select({ error: catalogueValidationErrors })
    .from(catalogueValidationErrors)
    .leftJoin(
      catalogueAuthorEdits,
      and(eq(catalogueAuthorEdits.kind, kind), eq(catalogueAuthorEdits.id, id)),
    )
    .where(isNull(catalogueAuthorEdits.id));
  return rows.flatMap(({ error }) => formatErrors(error, [error]));
}

/**
 * Makes the items that no author has edited match the files in `contentDirectory`, and publishes
 * them. An invalid file is reported, and phones keep its item's last valid version.
 */
export async function importContent(
  database: Database,
  contentDirectory: string,
): Promise<ImportResult> {
  const { files, errors } = readContentFiles(contentDirectory);
  // Importing a wrong directory would otherwise remove the whole course.
  if (files.length === 0) throw new Error(`No content files in ${contentDirectory}`);

  const result = await importFiles(database, files);
  await publishChanges(database);
  const withheldFileErrors = await listWithheldFileErrors(database);
  return { ...result, errors: [...errors, ...result.errors, ...withheldFileErrors] };
}
