import { selectCardsDueLaterToday, selectDueCards, type SrsCard } from '@caplamp/domain/srs';
import { useMemo } from 'react';

import { useCatalogue } from '@/lib/catalogue';
import { useLearnerRecords } from '@/lib/learner';
import { useCurrentTime } from '@/lib/time';
import { useServices } from '@/services';

/** The learner's cards, without those whose term is no longer in the catalogue. */
export function useCards(): SrsCard[] {
  const { vocabItemsById } = useCatalogue();
  const cardsById = useLearnerRecords((records) => records.cards);
  return useMemo(
    () => Object.values(cardsById).filter((card) => vocabItemsById.has(card.vocabItemId)),
    [cardsById, vocabItemsById],
  );
}

/** The cards to review now, in review order. Updates as time passes and as cards are graded. */
export function useDueCards(): SrsCard[] {
  const { clock } = useServices();
  const { localDate } = useCurrentTime();
  // `useCurrentTime().now` can precede the `dueAt` of a card that was restored a moment ago.
  return selectDueCards(useCards(), clock.getNow().toISOString(), localDate);
}

export function useCardsDueLaterToday(): SrsCard[] {
  const { clock } = useServices();
  const { timeZone } = useCurrentTime();
  return selectCardsDueLaterToday(useCards(), clock.getNow().toISOString(), timeZone);
}
