import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { Icon, IconDisc, ListCard, SKILL_TONES } from '@/components';
import type { Lesson } from '@/lib/api';
import { useTranslatedField } from '@/lib/i18n';
import { useLearnerRecords } from '@/lib/learner';

import { useLockMessage } from '../data/use-lock-message';
import { LevelBadge, ResultBadge } from './ItemBadges';
import { getLessonIcon } from './lesson-icon';

export function LessonCard({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation(['learn', 'common']);
  const translateField = useTranslatedField();
  const { id, level, skill, exercises } = lesson;
  const result = useLearnerRecords((records) => records.itemResults[id] ?? null);
  const lockMessage = useLockMessage(level);
  const isLocked = lockMessage !== null;
  const exerciseCountText = t('exerciseCount', { count: exercises.length });

  return (
    <ListCard
      locked={isLocked}
      title={translateField(lesson, 'title')}
      subtitle={lockMessage ?? `${t(`common:skills.${skill}`)} · ${exerciseCountText}`}
      leading={
        <IconDisc
          icon={getLessonIcon(lesson)}
          tone={isLocked ? 'neutral' : SKILL_TONES[skill]}
          solid={!isLocked && !result}
        />
      }
      badges={
        <>
          <LevelBadge level={level} isLocked={isLocked} />
          {result && <ResultBadge result={result} />}
        </>
      }
      trailing={result ? <Icon icon={CircleCheck} color="success" size={24} /> : undefined}
      onPress={() => router.navigate(`/lesson/${id}`)}
    />
  );
}
