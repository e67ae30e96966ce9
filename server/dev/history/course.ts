import { loadContent } from '../../src/catalogue/content/load-content';
import { toCatalogueItem, type CatalogueItem } from '../../src/catalogue/items';
import { CONTENT_DIRECTORY } from '../../src/paths';

export function createCourse(items: CatalogueItem[]) {
  return {
    scenarios: items.flatMap((item) => (item.kind === 'scenario' ? item.data : [])),
    lessons: items.flatMap((item) => (item.kind === 'lesson' ? item.data : [])),
    vocabSets: items.flatMap((item) => (item.kind === 'vocab_set' ? item.data : [])),
    placementItems: items.flatMap((item) => (item.kind === 'placement_item' ? item.data : [])),
    safetyRules: items.flatMap((item) => (item.kind === 'safety_rule' ? item.data : [])),
    synonymGroups: items.flatMap((item) => (item.kind === 'synonym_group' ? item.data : [])),
    languageRules: items.flatMap((item) => (item.kind === 'language_rule' ? item.data : [])),
  };
}

export type Course = ReturnType<typeof createCourse>;

export function loadCourse(): Course {
  return createCourse(loadContent(CONTENT_DIRECTORY).items.map(toCatalogueItem));
}
