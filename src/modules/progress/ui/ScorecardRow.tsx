import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  IconDisc,
  ListCard,
  SCENARIO_DOMAIN_ICONS,
  SKILL_ICONS,
  SKILL_TONES,
  Text,
} from '@/components';
import type { Scorecard } from '@/lib/api';
import { useCatalogue, useScorecardTitle } from '@/lib/catalogue';
import { useDateFormat } from '@/lib/i18n';
import { getScoreTone } from '@/lib/theme';
import { countCorrections } from '@/modules/scorecard';

export function ScorecardRow({ scorecard }: { scorecard: Scorecard }) {
  const { t } = useTranslation('progress');
  const { formatRelativeDate } = useDateFormat();
  const getScorecardTitle = useScorecardTitle();
  const scenario = useCatalogue().scenariosById.get(scorecard.refId);
  const { id, skill, score, safetyErrors, pendingFeedbackCount, createdAt } = scorecard;
  const icon = scenario ? SCENARIO_DOMAIN_ICONS[scenario.domain] : SKILL_ICONS[skill];
  const date = formatRelativeDate(createdAt);
  const correctionCount = countCorrections(scorecard);
  const scoreTone = safetyErrors.length + correctionCount > 0 ? 'warning' : getScoreTone(score);

  function renderStatusBadge() {
    if (safetyErrors.length > 0) {
      const label = t('scorecards.safetyErrors', { count: safetyErrors.length });
      return <Badge tone="danger" icon={OctagonAlert} label={label} />;
    }
    if (correctionCount > 0) {
      const label = t('scorecards.corrections', { count: correctionCount });
      return <Badge tone="warning" icon={RotateCcw} label={label} />;
    }
    if (pendingFeedbackCount > 0) return <Badge icon={Clock} label={t('scorecards.pending')} />;
    if (scorecard.uncheckedTurnCount > 0)
      return <Badge icon={Clock} label={t('scorecards.unchecked')} />;
    return undefined;
  }

  return (
    <ListCard
      title={getScorecardTitle(scorecard)}
      subtitle={scorecard.feedbackReceivedAt ? `${date} · ${t('scorecards.revised')}` : date}
      leading={<IconDisc icon={icon} tone={SKILL_TONES[skill]} />}
      badges={renderStatusBadge()}
      trailing={
        <Text variant="titleLarge" color={scoreTone}>
          {score}
        </Text>
      }
      onPress={() => router.navigate(`/scorecard/${id}`)}
    />
  );
}
