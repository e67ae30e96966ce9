import type { LearnerRecords } from '@caplamp/domain/learner';

import type { Catalogue } from '@/lib/catalogue';

/** Without the cards and drills whose content has left the catalogue, since none can be opened. */
export function omitRemovedContent(records: LearnerRecords, catalogue: Catalogue): LearnerRecords {
  const cards = Object.entries(records.cards).filter(([id]) => catalogue.vocabItemsById.has(id));
  const drills = Object.entries(records.drills).filter(([id]) => catalogue.answerNodesById.has(id));
  return { ...records, cards: Object.fromEntries(cards), drills: Object.fromEntries(drills) };
}
