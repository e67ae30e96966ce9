import { isLevelLocked, shiftLevel, type Level } from '@caplamp/domain/common';
import { useTranslation } from 'react-i18next';

import { useLearnerRecords } from '@/lib/learner';

/** Names the level that unlocks an item of `itemLevel`. Null when the item is unlocked. */
export function useLockMessage(itemLevel: Level): string | null {
  const { t } = useTranslation();
  const isLocked = useLearnerRecords(({ profile }) => isLevelLocked(itemLevel, profile.level));
  return isLocked ? t('opensAtLevel', { level: shiftLevel(itemLevel, -1) }) : null;
}
