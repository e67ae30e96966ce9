import Award from 'lucide-react-native/icons/award';
import Layers from 'lucide-react-native/icons/layers';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { Row, StatTile } from '@/components';
import { useLearnerRecords } from '@/lib/learner';

export function ProgressSummary() {
  const { t } = useTranslation(['settings', 'progress']);
  const { level, bestStreak, cardCount } = useLearnerRecords(({ profile, streak, cards }) => ({
    level: profile.level,
    bestStreak: streak.best,
    cardCount: Object.keys(cards).length,
  }));

  return (
    <Row gap="md" align="stretch">
      <StatTile icon={Award} tone="info" value={level ?? '–'} label={t('progress:stats.level')} />
      <StatTile
        icon={Trophy}
        tone="success"
        value={bestStreak}
        label={t('progress:stats.bestStreak')}
      />
      <StatTile icon={Layers} tone="warning" value={cardCount} label={t('deletion.cards')} />
    </Row>
  );
}
