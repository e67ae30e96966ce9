import { useMemo } from 'react';

import { useCatalogue } from '@/lib/catalogue';
import { useLearnerRecords, useExclusiveOperations } from '@/lib/learner';
import { triggerHaptic } from '@/services';

import { resolveTerms } from '../logic/resolve-terms';

/** `vocabItems` are the items for a scorecard's `missedTerms` that have no card yet. */
export function useMissedTerms(missedTerms: readonly string[]) {
  const { vocabItemsById } = useCatalogue();
  const cardsById = useLearnerRecords((records) => records.cards);
  const { recordOperations, isPending, isSuccess, error } = useExclusiveOperations();

  const resolvedItems = useMemo(
    () => resolveTerms(missedTerms, [...vocabItemsById.values()]),
    [missedTerms, vocabItemsById],
  );
  const vocabItems = resolvedItems.filter((item) => !(item.id in cardsById));

  function addToReview() {
    recordOperations([{ type: 'add_cards', vocabItemIds: vocabItems.map((item) => item.id) }], () =>
      triggerHaptic('success'),
    );
  }

  return { vocabItems, addToReview, isPending, isSuccess, error };
}
