import { isDrillDue, type SafetyDrill } from '@caplamp/domain/drill';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Card, CardTitle, ResultHeading } from '@/components';
import { useLearnerRecords } from '@/lib/learner';
import { useCurrentTime } from '@/lib/time';

import { DrillSchedule } from './DrillSchedule';
import { ModelPhrase } from './ModelPhrase';

function DrillResultCard({ nodeId }: { nodeId: string }) {
  const { t } = useTranslation('drill');
  const { localDate } = useCurrentTime();
  const drill = useLearnerRecords((records) => records.drills[nodeId] ?? null);
  if (!drill) return null;

  // An unchecked answer leaves the drill due.
  const isPassed = drill.passCount > 0 && !isDrillDue(drill, localDate);

  return (
    <Card>
      {isPassed ? (
        <CardTitle icon={ShieldCheck} tone="success" title={t('summary.passed')} />
      ) : (
        <CardTitle icon={RotateCcw} tone="warning" title={t('summary.returns')} />
      )}
      <ModelPhrase nodeId={nodeId} />
      <DrillSchedule drill={drill} />
    </Card>
  );
}

/** `drills` are as they were before the session. */
export function DrillSummary({ drills }: { drills: SafetyDrill[] }) {
  const { t } = useTranslation('drill');
  const { localDate } = useCurrentTime();
  const wasDue = drills.some((drill) => isDrillDue(drill, localDate));
  return (
    <>
      <ResultHeading
        illustration="shield"
        title={t('summary.title')}
        message={t(wasDue ? 'summary.message' : 'summary.extraMessage')}
      />
      {drills.map(({ nodeId }) => (
        <DrillResultCard key={nodeId} nodeId={nodeId} />
      ))}
    </>
  );
}
