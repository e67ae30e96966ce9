import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Screen, SectionHeader } from '@/components';
import { useLearnerRecords } from '@/lib/learner';
import { SafetyPhrasesLink } from '@/modules/drill';
import { RetakeRow } from '@/modules/placement';

import { useScorecardHistory } from '../data/use-scorecard-history';
import { ActivityChart } from './ActivityChart';
import { NoProgressState } from './NoProgressState';
import { ScorecardRow } from './ScorecardRow';
import { SkillAverages } from './SkillAverages';
import { StatTiles } from './StatTiles';

const LATEST_SCORECARD_COUNT = 3;

function LatestScorecards() {
  const { t } = useTranslation('progress');
  const { scorecards } = useScorecardHistory();
  if (scorecards.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('scorecards.title')} />
      {scorecards.slice(0, LATEST_SCORECARD_COUNT).map((scorecard) => (
        <ScorecardRow key={scorecard.id} scorecard={scorecard} />
      ))}
      {scorecards.length > LATEST_SCORECARD_COUNT && (
        <Button
          variant="secondary"
          label={t('scorecards.all')}
          onPress={() => router.navigate('/scorecards')}
        />
      )}
    </>
  );
}

export function ProgressScreen() {
  const hasActivity = useLearnerRecords((records) => records.streak.lastActiveDate !== null);

  return (
    <Screen>
      <StatTiles />
      {hasActivity && (
        <>
          <ActivityChart />
          <SkillAverages />
          <SafetyPhrasesLink />
        </>
      )}
      <RetakeRow />
      {hasActivity ? <LatestScorecards /> : <NoProgressState embedded />}
    </Screen>
  );
}
