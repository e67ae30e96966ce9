import { getStreakDayCount } from '@caplamp/domain/streak';
import Award from 'lucide-react-native/icons/award';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { Row, StatTile } from '@/components';
import { useLearnerRecords } from '@/lib/learner';
import { useCurrentTime } from '@/lib/time';

export function StatTiles() {
  const { t } = useTranslation('progress');
  const { localDate } = useCurrentTime();
  const level = useLearnerRecords((records) => records.profile.level);
  const streak = useLearnerRecords((records) => records.streak);

  return (
    <Row gap="md" align="stretch">
      <StatTile icon={Award} tone="info" value={level ?? '–'} label={t('stats.level')} />
      <StatTile
        icon={Flame}
        tone="warning"
        value={getStreakDayCount(streak, localDate)}
        label={t('stats.streak')}
      />
      <StatTile icon={Trophy} tone="success" value={streak.best} label={t('stats.bestStreak')} />
    </Row>
  );
}
