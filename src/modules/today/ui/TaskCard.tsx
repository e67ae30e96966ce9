import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Card, Icon, IconDisc, ListCard, ListRow } from '@/components';
import { SPACING } from '@/lib/theme';
import { SceneIllustration } from '@/components/illustrations';

import { useTaskDetails } from '../data/use-task-details';
import { useUnfinishedSessions } from '../data/use-unfinished-sessions';
import { isOpenTaskFor, type ResolvedTask } from '../logic/resolve-task';

export function TaskCard({ task, dueCardCount }: { task: ResolvedTask; dueCardCount: number }) {
  const { t } = useTranslation(['today', 'common']);
  const { title, icon, tone, duration, ...details } = useTaskDetails(task, dueCardCount);
  const session = useUnfinishedSessions().find(({ refId }) => isOpenTaskFor(task, refId));
  const subtitle = session ? t('common:step', session.progress) : details.subtitle;
  const openTask = () => router.navigate(session?.href ?? details.href);

  if (task.done) {
    return (
      <ListCard
        title={title}
        subtitle={subtitle}
        aria-label={t('tasks.doneLabel', { title, subtitle })}
        leading={<IconDisc icon={icon} />}
        trailing={<Icon icon={CircleCheck} color="success" size={26} />}
        onPress={openTask}
      />
    );
  }

  if (task.type === 'roleplay') {
    const { id, setting, illustration } = task.scenario;
    return (
      <Card padded={false}>
        <View style={styles.scene}>
          <SceneIllustration setting={setting} subject={illustration} seed={id} />
          {duration ? (
            <View style={styles.duration}>
              <Badge icon={Clock} label={duration} />
            </View>
          ) : null}
        </View>
        <ListRow
          title={title}
          subtitle={subtitle}
          trailing={
            <Button
              compact
              label={t(session ? 'common:actions.continue' : 'common:actions.start')}
              onPress={openTask}
            />
          }
        />
      </Card>
    );
  }

  return (
    <ListCard
      title={session ? t('resume', { title }) : title}
      subtitle={subtitle}
      leading={<IconDisc solid icon={icon} tone={tone} />}
      onPress={openTask}
    />
  );
}

const styles = StyleSheet.create({
  scene: { height: 104 },
  duration: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
});
