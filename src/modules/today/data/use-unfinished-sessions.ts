import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useTranslatedField } from '@/lib/i18n';
import { useResumableLesson } from '@/modules/lesson';
import { useResumablePlacement } from '@/modules/placement';
import { useResumableRolePlay } from '@/modules/roleplay';

export interface UnfinishedSession {
  /** The id of the lesson or scenario. Null for the placement test. */
  refId: string | null;
  title: string;
  progress: { current: number; total: number };
  href: Href;
}

export function useUnfinishedSessions(): UnfinishedSession[] {
  const { t } = useTranslation('placement');
  const translateField = useTranslatedField();
  const placementProgress = useResumablePlacement();
  const lessonSession = useResumableLesson();
  const rolePlay = useResumableRolePlay();
  const sessions: UnfinishedSession[] = [];

  if (placementProgress) {
    sessions.push({
      refId: null,
      title: t('title'),
      progress: placementProgress,
      href: '/placement',
    });
  }
  if (lessonSession) {
    const { lesson, progress } = lessonSession;
    sessions.push({
      refId: lesson.id,
      title: translateField(lesson, 'title'),
      progress,
      href: `/lesson/${lesson.id}`,
    });
  }
  if (rolePlay) {
    const { scenario, progress } = rolePlay;
    sessions.push({
      refId: scenario.id,
      title: translateField(scenario, 'title'),
      progress: { current: progress.turnNumber, total: progress.turnCount },
      href: `/roleplay/${scenario.id}`,
    });
  }
  return sessions;
}
