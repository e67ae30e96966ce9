import { router, type Href } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { Card, IconDisc, ListRow } from '@/components';
import { useTranslatedField } from '@/lib/i18n';
import { useResumableLesson } from '@/modules/lesson';
import { useResumablePlacement } from '@/modules/placement';
import { useResumableRolePlay } from '@/modules/roleplay';

interface ResumeCardProps {
  title: string;
  current: number;
  total: number;
  href: Href;
}

function ResumeCard({ title, current, total, href }: ResumeCardProps) {
  const { t } = useTranslation(['today', 'common']);
  return (
    <Card tone="warning" padded={false}>
      <ListRow
        title={t('resume', { title })}
        subtitle={t('common:step', { current, total })}
        leading={<IconDisc solid icon={Play} tone="warning" size={40} />}
        onPress={() => router.navigate(href)}
      />
    </Card>
  );
}

export function ResumeCards() {
  const { t } = useTranslation('placement');
  const translateField = useTranslatedField();
  const placementProgress = useResumablePlacement();
  const lessonSession = useResumableLesson();
  const rolePlay = useResumableRolePlay();

  return (
    <>
      {placementProgress && (
        <ResumeCard title={t('title')} {...placementProgress} href="/placement" />
      )}
      {lessonSession && (
        <ResumeCard
          title={translateField(lessonSession.lesson, 'title')}
          {...lessonSession.progress}
          href={`/lesson/${lessonSession.lesson.id}`}
        />
      )}
      {rolePlay && (
        <ResumeCard
          title={translateField(rolePlay.scenario, 'title')}
          current={rolePlay.progress.turnNumber}
          total={rolePlay.progress.turnCount}
          href={`/roleplay/${rolePlay.scenario.id}`}
        />
      )}
    </>
  );
}
