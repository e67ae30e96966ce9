import { sql } from 'drizzle-orm';
import { type AnyPgColumn, check, integer, jsonb, pgSchema, text } from 'drizzle-orm/pg-core';

/** Holds only content, so a role with access to this schema cannot read learners' data. */
export const authoring = pgSchema('authoring');

export const itemStatusEnum = authoring.enum('item_status', ['draft', 'published']);

/** The columns of a row that is published as a whole, together with its child rows. */
export function createItemColumns() {
  return { id: text().primaryKey(), status: itemStatusEnum().notNull().default('draft') };
}

export function createTranslationsColumn() {
  return jsonb().notNull();
}

/** The default exceeds every imported position, so a new row goes last. */
export function createPositionColumn() {
  return integer().notNull().generatedByDefaultAsIdentity({ startWith: 1000 });
}

export function createParentIdColumn(getParentId: () => AnyPgColumn) {
  return text().notNull().references(getParentId, { onDelete: 'cascade', onUpdate: 'cascade' });
}

export function checkIdFormat(id: AnyPgColumn) {
  return check('id_is_lower_case_words', sql`${id} ~ '^[a-z0-9]+([._-][a-z0-9]+)*$'`);
}

export function checkTranslations(translations: AnyPgColumn) {
  return check('translations_have_es_and_pt', sql`${translations} ?& ARRAY['es', 'pt']`);
}

export function checkAudioUrl(audioUrl: AnyPgColumn) {
  return check('audio_url_is_https', sql`${audioUrl} LIKE 'https://%'`);
}
