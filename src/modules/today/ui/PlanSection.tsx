import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components';

import type { ResolvedTask } from '../logic/resolve-task';
import { PlanFinishedCard } from './PlanFinishedCard';
import { TaskCard } from './TaskCard';

export function PlanSection({
  tasks,
  dueCardCount,
}: {
  tasks: ResolvedTask[];
  dueCardCount: number;
}) {
  const { t } = useTranslation('today');
  const openTasks = tasks.filter((task) => !task.done);
  const doneTasks = tasks.filter((task) => task.done);

  return (
    <>
      {openTasks.length === 0 && <PlanFinishedCard />}
      <SectionHeader
        title={t('plan.title')}
        detail={t('plan.progress', { doneCount: doneTasks.length, taskCount: tasks.length })}
      />
      {[...openTasks, ...doneTasks].map((task) => (
        <TaskCard key={task.type} task={task} dueCardCount={dueCardCount} />
      ))}
    </>
  );
}
