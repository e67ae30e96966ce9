import type { Grade, SrsCard } from '@caplamp/domain/srs';
import { useCallback, useState } from 'react';

import { useExclusiveOperations, type OperationInput } from '@/lib/learner';
import { triggerHaptic } from '@/services';

import { useCardsDueLaterToday, useDueCards } from './use-cards';

export const MAX_BATCH_SIZE = 20;

const COMPLETION: OperationInput = { type: 'complete_task', task: { type: 'review', refId: null } };

export interface CardReview {
  vocabItemId: string;
  grade: Grade;
}

interface BatchState {
  reviews: CardReview[];
  revealedCardId: string | null;
  isComplete: boolean;
}

const INITIAL_STATE: BatchState = { reviews: [], revealedCardId: null, isComplete: false };

/** Each grade is stored before the next card shows, so an interrupted batch loses nothing. */
export function useReviewBatch() {
  const dueCards = useDueCards();
  const laterCards = useCardsDueLaterToday();
  const [isEarlyReview, setIsEarlyReview] = useState(false);
  const queuedCards = isEarlyReview ? [...dueCards, ...laterCards] : dueCards;
  const { recordOperations, error } = useExclusiveOperations();
  const [state, setState] = useState(INITIAL_STATE);

  const { reviews, revealedCardId, isComplete } = state;
  // A card that falls due must not replace the one whose answer is showing.
  const revealedCard = queuedCards.find((card) => card.vocabItemId === revealedCardId);
  const cardCount = Math.min(MAX_BATCH_SIZE, reviews.length + queuedCards.length);

  const resetBatch = useCallback(() => setState(INITIAL_STATE), []);

  function revealCard({ vocabItemId }: SrsCard) {
    triggerHaptic('selection');
    setState({ ...state, revealedCardId: vocabItemId });
  }

  function gradeCard({ vocabItemId, lastEventId }: SrsCard, grade: Grade) {
    const isLastCard = reviews.length + 1 === cardCount;
    const review: OperationInput = {
      type: 'review_card',
      vocabItemId,
      grade,
      previousEventId: lastEventId,
    };

    recordOperations(isLastCard ? [review, COMPLETION] : [review], () => {
      triggerHaptic(grade === 'again' ? 'warning' : 'impact');
      setState({
        reviews: [...reviews, { vocabItemId, grade }],
        revealedCardId: null,
        isComplete: isLastCard,
      });
    });
  }

  return {
    card: revealedCard ?? queuedCards[0],
    isRevealed: revealedCard !== undefined,
    cardCount,
    dueCount: queuedCards.length,
    reviews,
    isComplete,
    error,
    revealCard,
    gradeCard,
    resetBatch,
    startEarlyReview: () => setIsEarlyReview(true),
  };
}
