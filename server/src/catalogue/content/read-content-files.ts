import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ItemKind, ItemReference } from '../items';
import { CATALOGUE_ITEM_KINDS } from '../schemas/catalogue-changes';

export interface ContentFile extends ItemReference {
  text: string;
}

const DIRECTORY_NAMES: Record<ItemKind, string> = {
  synonym_group: 'synonym-groups',
  safety_rule: 'safety-rules',
  language_rule: 'language-rules',
  scenario: 'scenarios',
  vocab_set: 'vocab-sets',
  lesson: 'lessons',
  placement_item: 'placement-items',
};

/** The path of an item's file, relative to the content directory. */
export function getContentPath({ kind, id }: ItemReference): string {
  return path.join(DIRECTORY_NAMES[kind], `${id}.yaml`);
}

/** A YAML file at any other path is an error, because ignoring it would hide missing content. */
export function readContentFiles(contentDirectory: string) {
  const files: ContentFile[] = [];
  const errors: string[] = [];
  const yamlPaths = readdirSync(contentDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /^[^.].*\.ya?ml$/i.test(path.basename(filePath)))
    .sort();

  for (const filePath of yamlPaths) {
    const id = path.parse(filePath).name;
    const kind = CATALOGUE_ITEM_KINDS.find((kind) => getContentPath({ kind, id }) === filePath);
    if (kind) {
      files.push({ kind, id, text: readFileSync(path.join(contentDirectory, filePath), 'utf8') });
    } else {
      const directoryNames = Object.values(DIRECTORY_NAMES).join(', ');
      errors.push(`${filePath}: Expected <id>.yaml in one of ${directoryNames}`);
    }
  }
  return { files, errors };
}
