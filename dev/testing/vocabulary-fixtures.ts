import { createCard, type SrsCard } from '@caplamp/domain/srs';

import type { CatalogueItem, VocabItem, VocabSet } from '@/lib/api';

/** The item's id is its `term`. */
export function createVocabItem(term: string, overrides: Partial<VocabItem> = {}): VocabItem {
  return {
    id: term,
    term,
    definition: `Definition of ${term}.`,
    translations: {
      es: { definition: `Definición de ${term}.` },
      pt: { definition: `Definição de ${term}.` },
    },
    example: `Check the ${term} first.`,
    audioUrl: null,
    safetyCritical: false,
    equivalents: { es: ['palabra'], pt: ['palavra'] },
    regionalVariants: [],
    ...overrides,
  };
}

export function createVocabSet(
  items: VocabItem[],
  overrides: Partial<VocabSet> = {},
): CatalogueItem {
  const title = overrides.title ?? 'Drill and blast';
  return {
    kind: 'vocab_set',
    data: {
      id: 'blasting',
      process: 'drill_and_blast',
      settings: ['open_pit', 'underground', 'plant'],
      level: 'A1',
      title,
      translations: { es: { title }, pt: { title } },
      items,
      ...overrides,
    },
  };
}

/** Returns `LearnerRecords.cards` with one card for each id, by default a new card. */
export function createCards(vocabItemIds: string[], overrides: Partial<SrsCard> = {}) {
  return Object.fromEntries(
    vocabItemIds.map((id) => [id, { ...createCard(id, '2027-01-01T00:00:00.000Z'), ...overrides }]),
  );
}
