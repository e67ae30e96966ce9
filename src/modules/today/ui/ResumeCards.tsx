import { getTranslatedField } from '@caplamp/domain/common';
import { router, type Href } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { Card, IconDisc, ListRow } from '@/components';
import { useUiLanguage } from '@/lib/i18n';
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
  const language = useUiLanguage();
  const rolePlay = useResumableRolePlay();

  return (
    <>
      {rolePlay && (
        <ResumeCard
          title={getTranslatedField(rolePlay.scenario, 'title', language)}
          current={rolePlay.progress.turnNumber}
          total={rolePlay.progress.turnCount}
          href={`/roleplay/${rolePlay.scenario.id}`}
        />
      )}
    </>
  );
}
