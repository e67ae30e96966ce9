import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  navigateBack,
  ProgressHeader,
  Screen,
  ScreenHeader,
} from '@/components';
import { useDateFormat } from '@/lib/i18n';
import { SingleTurnPractice } from '@/modules/roleplay';

import { useDrillSession, useScheduledDrills } from '../data/use-drill-session';
import { DrillSummary } from './DrillSummary';

function NothingDueState() {
  const { t } = useTranslation('drill');
  const { formatDate } = useDateFormat();
  const nextDueDate = useScheduledDrills()[0]?.dueDate;
  return (
    <EmptyState
      illustration="shield"
      title={t('empty.title')}
      message={
        nextDueDate ? t('schedule.next', { date: formatDate(nextDueDate) }) : t('empty.message')
      }
    />
  );
}

export function DrillScreen() {
  const { t } = useTranslation(['drill', 'common']);
  const { nodeId: requestedNodeId } = useLocalSearchParams<{ nodeId?: string }>();
  const { drills, turnIndex, completeTurn } = useDrillSession(requestedNodeId);
  const drill = drills[turnIndex];

  if (drill) {
    return (
      <SingleTurnPractice
        key={drill.nodeId}
        nodeId={drill.nodeId}
        ruleIds={drill.ruleIds}
        header={
          <ProgressHeader
            title={t('title')}
            current={turnIndex + 1}
            total={drills.length}
            onClose={navigateBack}
          />
        }
        onComplete={(result) => completeTurn(drill.nodeId, result)}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('title')} onClose={navigateBack} />}
      footer={
        <>
          <Button label={t('common:actions.done')} onPress={navigateBack} />
          <Button
            compact
            variant="secondary"
            label={t('phrases.title')}
            onPress={() => router.dismissTo('/safety-phrases')}
          />
        </>
      }
    >
      {drills.length > 0 ? <DrillSummary drills={drills} /> : <NothingDueState />}
    </Screen>
  );
}
