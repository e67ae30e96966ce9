import { countMainPathTurns } from '@caplamp/domain/roleplay';
import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { SCENARIO_DOMAIN_ICONS, SKILL_ICONS, SKILL_TONES } from '@/components';
import { useTranslatedField } from '@/lib/i18n';
import { useLearnerRecords } from '@/lib/learner';
import type { Tone } from '@/lib/theme';
import { useCardsDueLaterToday } from '@/modules/review';
import { useLastSafetyResult } from '@/modules/scorecard';

import type { ResolvedTask } from '../logic/resolve-task';

const SECONDS_PER_TURN = 45;
const SECONDS_PER_CARD = 15;

interface TaskDetails {
  title: string;
  subtitle: string;
  /** Set when `subtitle` omits the duration. */
  duration?: string;
  icon: LucideIcon;
  tone: Tone;
  href: Href;
}

export function useTaskDetails(task: ResolvedTask, dueCardCount: number): TaskDetails {
  const { t } = useTranslation(['today', 'common']);
  const translateField = useTranslatedField();
  const itemResults = useLearnerRecords((records) => records.itemResults);
  const laterCardCount = useCardsDueLaterToday().length;
  const safetyResult = useLastSafetyResult(task.type === 'roleplay' ? task.scenario.id : null);

  function formatDuration(durationSeconds: number): string {
    return t('common:minutes', { count: Math.ceil(durationSeconds / 60) });
  }

  function formatSubtitle(label: string, durationSeconds: number, score?: number | null): string {
    if (!task.done) return `${label} · ${formatDuration(durationSeconds)}`;
    if (safetyResult) return `${label} · ${safetyResult}`;
    return `${label} · ${typeof score === 'number' ? t('tasks.bestScore', { score }) : t('tasks.done')}`;
  }

  switch (task.type) {
    case 'roleplay': {
      const { id, domain } = task.scenario;
      const durationSeconds = countMainPathTurns(task.scenario) * SECONDS_PER_TURN;
      const label = t(`common:scenarioDomains.${domain}`);
      return {
        title: translateField(task.scenario, 'title'),
        subtitle: task.done
          ? formatSubtitle(label, durationSeconds, itemResults[id]?.bestScore)
          : label,
        duration: task.done ? undefined : formatDuration(durationSeconds),
        icon: SCENARIO_DOMAIN_ICONS[domain],
        tone: SKILL_TONES.speaking,
        href: `/scenario/${id}`,
      };
    }
    case 'lesson': {
      const { id, skill, exercises } = task.lesson;
      const durationSeconds = exercises.length * SECONDS_PER_TURN;
      return {
        title: translateField(task.lesson, 'title'),
        subtitle: formatSubtitle(
          t(`common:skills.${skill}`),
          durationSeconds,
          itemResults[id]?.bestScore,
        ),
        icon: SKILL_ICONS[skill],
        tone: SKILL_TONES[skill],
        href: `/lesson/${id}`,
      };
    }
    case 'vocabulary': {
      const count = task.vocabSet.items.length;
      return {
        title: translateField(task.vocabSet, 'title'),
        subtitle: formatSubtitle(t('tasks.terms', { count }), count * SECONDS_PER_CARD),
        icon: SKILL_ICONS.vocabulary,
        tone: 'accent',
        href: `/vocabulary/${task.vocabSet.id}`,
      };
    }
    case 'review': {
      const hasDueCards = !task.done && dueCardCount > 0;
      const nothingDueSubtitle =
        laterCardCount > 0 ? t('tasks.dueLater', { count: laterCardCount }) : t('tasks.nothingDue');
      const idleSubtitle = task.done ? t('tasks.done') : nothingDueSubtitle;
      const minutes = formatDuration(dueCardCount * SECONDS_PER_CARD);
      return {
        title: hasDueCards ? t('tasks.reviewCards', { count: dueCardCount }) : t('tasks.review'),
        subtitle: hasDueCards ? `${t('tasks.dueNow')} · ${minutes}` : idleSubtitle,
        icon: Layers,
        tone: 'warning',
        href: '/review',
      };
    }
    case 'drill':
      return {
        title: t('tasks.drill'),
        subtitle: t(task.done ? 'tasks.done' : 'tasks.drillDescription'),
        icon: ShieldAlert,
        tone: 'danger',
        href: '/drill',
      };
  }
}
