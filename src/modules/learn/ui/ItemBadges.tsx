import type { Level } from '@caplamp/domain/common';
import type { ItemResult } from '@caplamp/domain/learner';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import { getScoreTone } from '@/lib/theme';

export function LevelBadge({ level, isLocked }: { level: Level; isLocked: boolean }) {
  return <Badge label={level} tone={isLocked ? 'neutral' : 'info'} />;
}

interface ResultBadgeProps {
  result: ItemResult;
  /** From `useLastSafetyResult`. */
  safetyResult?: string | null;
}

/** A safety error or a corrected turn in the last attempt takes precedence over the best score. */
export function ResultBadge({ result, safetyResult }: ResultBadgeProps) {
  const { t } = useTranslation('learn');
  const { bestScore, lastSafetyErrorCount } = result;
  if (lastSafetyErrorCount > 0) {
    return <Badge label={t('practiceAgain')} tone="warning" icon={RotateCcw} />;
  }
  if (safetyResult) return <Badge label={safetyResult} tone="warning" icon={RotateCcw} />;
  if (bestScore === null) return <Badge label={t('feedbackPending')} icon={Hourglass} />;
  return (
    <Badge
      label={t('bestScore', { score: bestScore })}
      tone={getScoreTone(bestScore)}
      icon={Trophy}
    />
  );
}
