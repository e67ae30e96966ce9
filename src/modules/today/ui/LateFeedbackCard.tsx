import { addDaysToTimestamp } from '@caplamp/domain/common';
import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';

import { Card, IconDisc, ListRow } from '@/components';
import { useScorecardTitle } from '@/lib/catalogue';
import { useLearnerRecords, useLocalValue } from '@/lib/learner';
import { useCurrentTime } from '@/lib/time';

const ANNOUNCEMENT_DAY_COUNT = 7;

/** Announces the scorecards that the server completed recently, until it is pressed. */
export function LateFeedbackCard() {
  const { t } = useTranslation(['today', 'progress']);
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
  const [scorecard, ...otherScorecards] = scorecards.filter(({ id }) => !openedIds?.includes(id));
  if (!scorecard) return null;

  const isGrouped = otherScorecards.length > 0;
  const href: Href = isGrouped ? '/scorecards' : `/scorecard/${scorecard.id}`;
  const subtitle = isGrouped
    ? t('progress:scorecards.updated', { count: otherScorecards.length + 1 })
    : getScorecardTitle(scorecard);

  function openFeedback() {
    storeOpenedIds(scorecards.map(({ id }) => id));
    router.navigate(href);
  }

  return (
    <Card tone="info" padded={false}>
      <ListRow
        title={t('feedbackArrived')}
        subtitle={subtitle}
        leading={<IconDisc solid icon={MessageSquareText} tone="info" size={40} />}
        onPress={openFeedback}
      />
    </Card>
  );
}
