import { useTranslation } from 'react-i18next';

import { Screen, SectionHeader } from '@/components';
import { useLearnerRecords } from '@/lib/learner';
import { useDueCards } from '@/modules/review';

import { useDailyPlan } from '../data/use-daily-plan';
import { FutureDateNotice } from './FutureDateNotice';
import { LateFeedbackCard } from './LateFeedbackCard';
import { NoLevelState } from './NoLevelState';
import { PlacementInvitation } from './PlacementInvitation';
import { PlanSection } from './PlanSection';
import { ResumeCards } from './ResumeCards';
import { StreakHero } from './StreakHero';
import { TaskCard } from './TaskCard';

export function TodayScreen() {
  const { t } = useTranslation('today');
  const tasks = useDailyPlan();
  const dueCardCount = useDueCards().length;
  const isPlaced = useLearnerRecords((records) => records.profile.placedAt !== null);

  if (!tasks) {
    return (
      <Screen>
        <StreakHero />
        <NoLevelState />
      </Screen>
    );
  }

  const reviewTask = tasks.find((task) => task.type === 'review');
  const showsCardsSection = !reviewTask || (reviewTask.done && dueCardCount > 0);

  return (
    <Screen>
      <StreakHero />
      <FutureDateNotice />
      <ResumeCards tasks={tasks} />
      <LateFeedbackCard />
      <PlanSection tasks={tasks} dueCardCount={dueCardCount} />
      {showsCardsSection && (
        <>
          <SectionHeader title={t('cardsTitle')} />
          <TaskCard task={{ type: 'review', done: false }} dueCardCount={dueCardCount} />
        </>
      )}
      {!isPlaced && <PlacementInvitation />}
    </Screen>
  );
}
