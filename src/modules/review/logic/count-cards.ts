import type { CardState, SrsCard } from '@caplamp/domain/srs';

export function countCards(cards: readonly SrsCard[], state: CardState): number {
  return cards.filter((card) => card.state === state).length;
}
