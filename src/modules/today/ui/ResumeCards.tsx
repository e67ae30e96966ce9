import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { Card, IconDisc, ListRow } from '@/components';

import { useUnfinishedSessions } from '../data/use-unfinished-sessions';
import { isOpenTaskFor, type ResolvedTask } from '../logic/resolve-task';

/** Omits the session of an open task in `tasks`, because the task's own card resumes it. */
export function ResumeCards({ tasks }: { tasks: ResolvedTask[] }) {
  const { t } = useTranslation(['today', 'common']);
  const sessions = useUnfinishedSessions();

  return sessions
    .filter(({ refId }) => !tasks.some((task) => isOpenTaskFor(task, refId)))
    .map(({ refId, title, progress, href }) => (
      <Card key={refId ?? 'placement'} tone="warning" padded={false}>
        <ListRow
          title={t('resume', { title })}
          subtitle={t('common:step', progress)}
          leading={<IconDisc solid icon={Play} tone="warning" size={40} />}
          onPress={() => router.navigate(href)}
        />
      </Card>
    ));
}
