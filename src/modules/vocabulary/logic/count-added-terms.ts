import type { LearnerRecords } from '@caplamp/domain/learner';

import type { VocabSet } from '@/lib/api';

export function countAddedTerms(vocabSet: VocabSet, cardsById: LearnerRecords['cards']): number {
  return vocabSet.items.filter((item) => item.id in cardsById).length;
}
