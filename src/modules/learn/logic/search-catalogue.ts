import {
  memoizeByObject,
  getTranslatedField,
  UI_LANGUAGES,
  type Translatable,
} from '@caplamp/domain/common';

import type { Lesson, Scenario, VocabItem, VocabSet } from '@/lib/api';
import type { Catalogue } from '@/lib/catalogue';
import { common as en } from '@/lib/i18n/locales/en/common';
import { common as es } from '@/lib/i18n/locales/es/common';
import { common as pt } from '@/lib/i18n/locales/pt/common';
import { createPrefixIndex, searchPrefixIndex } from '@/lib/search';

export interface TermResult {
  vocabItem: VocabItem;
  vocabSet: VocabSet;
}

const COMMON_TEXTS = [en, es, pt];

function listTitles(item: Translatable<'title'>): string[] {
  return UI_LANGUAGES.map((language) => getTranslatedField(item, 'title', language));
}

function listTermTexts({ vocabItem }: TermResult): string[] {
  const { term, equivalents, regionalVariants } = vocabItem;
  const variantTerms = regionalVariants.map((variant) => variant.term);
  return [term, ...equivalents.es, ...equivalents.pt, ...variantTerms];
}

function listScenarioTexts(scenario: Scenario): string[] {
  const domainNames = COMMON_TEXTS.map((texts) => texts.scenarioDomains[scenario.domain]);
  return [...listTitles(scenario), ...domainNames];
}

function listLessonTexts(lesson: Lesson): string[] {
  return [...listTitles(lesson), ...COMMON_TEXTS.map((texts) => texts.skills[lesson.skill])];
}

function createIndexes({ vocabSets, scenarios, lessons }: Catalogue) {
  const terms = vocabSets.flatMap((vocabSet) =>
    vocabSet.items.map((vocabItem) => ({ vocabItem, vocabSet })),
  );
  return {
    terms: createPrefixIndex(terms, listTermTexts),
    vocabSets: createPrefixIndex(vocabSets, listTitles),
    scenarios: createPrefixIndex(scenarios, listScenarioTexts),
    lessons: createPrefixIndex(lessons, listLessonTexts),
  };
}

const getIndexes = memoizeByObject(createIndexes);

/** This index is large, so only a query without other results builds it. */
const getModelPhraseIndex = memoizeByObject(({ scenarios }: Catalogue) =>
  createPrefixIndex(scenarios, ({ nodes }) =>
    nodes.flatMap((node) => (node.terminal ? [] : node.modelPhrase)),
  ),
);

/** Searches in every language. The first search of a `catalogue` builds its indexes. */
export function searchCatalogue(catalogue: Catalogue, query: string) {
  const indexes = getIndexes(catalogue);
  const results = {
    terms: searchPrefixIndex(indexes.terms, query),
    vocabSets: searchPrefixIndex(indexes.vocabSets, query),
    scenarios: searchPrefixIndex(indexes.scenarios, query),
    lessons: searchPrefixIndex(indexes.lessons, query),
  };
  if (Object.values(results).some((values) => values.length > 0)) return results;
  return { ...results, scenarios: searchPrefixIndex(getModelPhraseIndex(catalogue), query) };
}
