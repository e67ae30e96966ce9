import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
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

export function ScorecardRow({ scorecard }: { scorecard: Scorecard }) {
  const { t } = useTranslation('progress');
  const { formatRelativeDate } = useDateFormat();
  const getScorecardTitle = useScorecardTitle();
  const scenario = useCatalogue().scenariosById.get(scorecard.refId);
  const { id, skill, score, safetyErrors, pendingFeedbackCount, createdAt } = scorecard;
  const icon = scenario ? SCENARIO_DOMAIN_ICONS[scenario.domain] : SKILL_ICONS[skill];

  function renderStatusBadge() {
    if (safetyErrors.length > 0) {
      const label = t('scorecards.safetyErrors', { count: safetyErrors.length });
      return <Badge tone="danger" icon={OctagonAlert} label={label} />;
    }
    if (pendingFeedbackCount > 0) return <Badge icon={Clock} label={t('scorecards.pending')} />;
    return undefined;
  }

  return (
    <ListCard
      title={getScorecardTitle(scorecard)}
      subtitle={formatRelativeDate(createdAt)}
      leading={<IconDisc icon={icon} tone={SKILL_TONES[skill]} />}
      badges={renderStatusBadge()}
      trailing={
        <Text variant="titleLarge" color={getScoreTone(score)}>
          {score}
        </Text>
      }
      onPress={() => router.navigate(`/scorecard/${id}`)}
    />
  );
}
