import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, DoubleTapGuard, ProgressBar, Row, SaveError, Screen, Text } from '@/components';
import { useCatalogue } from '@/lib/catalogue';
import { useCurrentTime } from '@/lib/time';

import { useReviewBatch } from '../data/use-review-batch';
import { BatchSummaryScreen } from './BatchSummaryScreen';
import { GradeButtons } from './GradeButtons';
import { NothingDueScreen } from './NothingDueScreen';
import { ReviewCard } from './ReviewCard';

function BatchProgress({ cardNumber, cardCount }: { cardNumber: number; cardCount: number }) {
  const { t } = useTranslation('review');
  return (
    <Row gap="md">
      <ProgressBar
        progress={cardNumber / cardCount}
        label={t('progressLabel', { cardNumber, cardCount })}
        style={styles.progressBar}
      />
      <Text variant="bodyMedium" color="muted">
        {cardNumber} / {cardCount}
      </Text>
    </Row>
  );
}

function ReviewBatch() {
  const { t } = useTranslation('review');
  const { vocabItemsById } = useCatalogue();
  const { card, isRevealed, reviews, ...batch } = useReviewBatch();

  if (batch.isComplete) {
    return (
      <BatchSummaryScreen
        reviews={reviews}
        dueCount={batch.dueCount}
        onDismiss={batch.resetBatch}
      />
    );
  }

  const vocabItem = card && vocabItemsById.get(card.vocabItemId);
  if (!card || !vocabItem) return <NothingDueScreen onStartEarlyReview={batch.startEarlyReview} />;

  return (
    <Screen scrollable={false}>
      <BatchProgress cardNumber={reviews.length + 1} cardCount={batch.cardCount} />
      <ReviewCard
        key={vocabItem.id}
        vocabItem={vocabItem}
        isNew={card.state === 'new'}
        isRevealed={isRevealed}
        onReveal={() => batch.revealCard(card)}
      />
      <SaveError error={batch.error} />
      <DoubleTapGuard key={isRevealed ? 'grade' : 'reveal'}>
        {isRevealed ? (
          <GradeButtons onGrade={(grade) => batch.gradeCard(card, grade)} />
        ) : (
          <Button label={t('showAnswer')} onPress={() => batch.revealCard(card)} />
        )}
      </DoubleTapGuard>
    </Screen>
  );
}

export function ReviewScreen() {
  // A tab stays mounted, so the key discards the batch of an earlier day.
  return <ReviewBatch key={useCurrentTime().localDate} />;
}

const styles = StyleSheet.create({
  progressBar: { flex: 1 },
});
