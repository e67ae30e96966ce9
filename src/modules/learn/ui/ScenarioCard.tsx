import { countMainPathTurns } from '@caplamp/domain/roleplay';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard, Thumbnail } from '@/components';
import { SceneIllustration } from '@/components/illustrations';
import type { Scenario } from '@/lib/api';
import { useTranslatedField } from '@/lib/i18n';
import { useLearnerRecords } from '@/lib/learner';
import { useLastSafetyResult } from '@/modules/scorecard';

import { useLockMessage } from '../data/use-lock-message';
import { LevelBadge, ResultBadge } from './ItemBadges';

export function ScenarioCard({ scenario }: { scenario: Scenario }) {
  const { t } = useTranslation(['learn', 'common']);
  const translateField = useTranslatedField();
  const { id, level, setting, illustration } = scenario;
  const result = useLearnerRecords((records) => records.itemResults[id] ?? null);
  const safetyResult = useLastSafetyResult(id);
  const lockMessage = useLockMessage(level);
  const isLocked = lockMessage !== null;
  const turnCountText = t('turnCount', { count: countMainPathTurns(scenario) });

  return (
    <ListCard
      locked={isLocked}
      title={translateField(scenario, 'title')}
      subtitle={lockMessage ?? `${t(`common:workSettings.${setting}`)} · ${turnCountText}`}
      leading={
        <Thumbnail>
          <SceneIllustration setting={setting} subject={illustration} seed={id} muted={isLocked} />
        </Thumbnail>
      }
      badges={
        <>
          <LevelBadge level={level} isLocked={isLocked} />
          {result && <ResultBadge result={result} safetyResult={safetyResult} />}
        </>
      }
      onPress={() => router.navigate(`/scenario/${id}`)}
    />
  );
}
