import { addDaysToTimestamp } from '@caplamp/domain/common';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';

import { Card, IconDisc, ListRow } from '@/components';
import { useScorecardTitle } from '@/lib/catalogue';
import { useLearnerRecords, useLocalValue } from '@/lib/learner';
import { useCurrentTime } from '@/lib/time';

const ANNOUNCEMENT_DAY_COUNT = 7;

/** One card for each scorecard that the server completed recently, until it is opened from here. */
export function FeedbackCards() {
  const { t } = useTranslation('today');
  const getScorecardTitle = useScorecardTitle();
  const [openedIds, saveOpenedIds] = useLocalValue<string[]>('opened-feedback-ids');
  // A failed write only leaves the card on Today.
  const { mutate: storeOpenedIds } = useMutation({ mutationFn: saveOpenedIds });
  const cutoffTime = addDaysToTimestamp(useCurrentTime().now, -ANNOUNCEMENT_DAY_COUNT);
  const scorecards = useLearnerRecords((records) =>
    Object.values(records.scorecards).filter(
      ({ feedbackReceivedAt }) => feedbackReceivedAt !== null && feedbackReceivedAt > cutoffTime,
    ),
  );

  function openScorecard(scorecardId: string) {
    const recentIds = scorecards.map(({ id }) => id);
    storeOpenedIds(recentIds.filter((id) => id === scorecardId || openedIds?.includes(id)));
    router.navigate(`/scorecard/${scorecardId}`);
  }

  return scorecards
    .filter(({ id }) => !openedIds?.includes(id))
    .map((scorecard) => (
      <Card key={scorecard.id} tone="info" padded={false}>
        <ListRow
          title={t('feedbackArrived')}
          subtitle={getScorecardTitle(scorecard)}
          leading={<IconDisc solid icon={MessageSquareText} tone="info" size={40} />}
          onPress={() => openScorecard(scorecard.id)}
        />
      </Card>
    ));
}
