import { useTranslation } from 'react-i18next';

import { useLearnerRecords } from '@/lib/learner';

import { countCorrections } from '../logic/count-corrections';

/**
 * "2 corrections" or "1 safety error" for the last run of `refId`, to show in place of a score.
 * Null when that run was clean, or its scorecard is not on the phone.
 */
export function useLastSafetyResult(refId: string | null): string | null {
  const { t } = useTranslation('progress', { keyPrefix: 'scorecards' });
  const lastScorecard = useLearnerRecords(
    (records) =>
      Object.values(records.scorecards)
        .filter((scorecard) => scorecard.refId === refId)
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))[0] ??
      null,
  );
  if (!lastScorecard) return null;

  const errorCount = lastScorecard.safetyErrors.length;
  if (errorCount > 0) return t('safetyErrors', { count: errorCount });
  const correctionCount = countCorrections(lastScorecard);
  return correctionCount > 0 ? t('corrections', { count: correctionCount }) : null;
}
