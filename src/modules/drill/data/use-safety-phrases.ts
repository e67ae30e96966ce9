import { useCatalogue } from '@/lib/catalogue';
import { useLearnerRecords } from '@/lib/learner';

import { listSafetyPhrases } from '../logic/safety-phrases';

export function useSafetyPhrases() {
  const records = useLearnerRecords(({ drills, passedRules }) => ({ drills, passedRules }));
  const phrases = listSafetyPhrases(records, useCatalogue());
  return {
    weakPhrases: phrases.filter(({ drill }) => drill !== null),
    masteredPhrases: phrases.filter(({ drill }) => drill === null),
  };
}
