import { useCatalogue } from '@/lib/catalogue';
import { useLearnerRecords } from '@/lib/learner';

import { listSafetyPhrases } from '../logic/safety-phrases';

export function useSafetyPhrases() {
  const records = useLearnerRecords(({ drills, passedRules }) => ({ drills, passedRules }));
  return listSafetyPhrases(records, useCatalogue());
}
