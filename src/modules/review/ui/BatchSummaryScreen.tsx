import { GRADES } from '@caplamp/domain/srs';
import { router, useFocusEffect } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  DoubleTapGuard,
  ListGroup,
  ListRow,
  MAX_CHROME_FONT_SCALE,
  Notice,
  ResultHeading,
  Row,
  Screen,
  SectionHeader,
  Text,
  useAnnouncement,
} from '@/components';
import { useCatalogue } from '@/lib/catalogue';
import { useUiLanguage } from '@/lib/i18n';
import { SPACING } from '@/lib/theme';
import { AudioButton } from '@/modules/voice';

import { useNothingDueMessage } from '../data/use-nothing-due-message';
import { MAX_BATCH_SIZE, type CardReview } from '../data/use-review-batch';
import { DeckNotices } from './DeckNotices';
import { GRADE_TONES } from './grade-tones';

function GradeCounts({ reviews }: { reviews: CardReview[] }) {
  const { t } = useTranslation('review');
  return (
    <Row gap="sm" align="stretch">
      {GRADES.map((grade) => (
        <Card key={grade} accessible padded={false} style={styles.gradeCount}>
          <Text variant="headlineMedium" color={GRADE_TONES[grade]}>
            {reviews.filter((review) => review.grade === grade).length}
          </Text>
          <Text variant="bodyMedium" color="muted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {t(`grades.${grade}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

function ForgottenTerms({ lapses }: { lapses: CardReview[] }) {
  const { t } = useTranslation('review');
  const { vocabItemsById } = useCatalogue();
  const uiLanguage = useUiLanguage();
  const vocabItems = lapses.flatMap(({ vocabItemId }) => vocabItemsById.get(vocabItemId) ?? []);
  if (vocabItems.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('summary.forgotten')} />
      <ListGroup>
        {vocabItems.map(({ id, term, definition, equivalents, audioUrl }) => (
          <ListRow
            key={id}
            title={term}
            subtitle={uiLanguage === 'en' ? definition : equivalents[uiLanguage].join(', ')}
            trailing={<AudioButton text={term} audioUrl={audioUrl} />}
          />
        ))}
      </ListGroup>
    </>
  );
}

interface BatchSummaryScreenProps {
  reviews: CardReview[];
  dueCount: number;
  onDismiss: () => void;
}

export function BatchSummaryScreen({ reviews, dueCount, onDismiss }: BatchSummaryScreenProps) {
  const { t } = useTranslation(['review', 'common']);
  const nothingDueMessage = useNothingDueMessage();
  const hasBacklog = dueCount > 0;
  const lapses = reviews.filter(({ grade }) => grade === 'again');
  const title = t(hasBacklog ? 'summary.batchTitle' : 'summary.title');
  useAnnouncement(title);

  // A tab stays mounted, so leaving it must dismiss the summary.
  useFocusEffect(useCallback(() => onDismiss, [onDismiss]));

  return (
    <Screen
      footer={
        <DoubleTapGuard>
          <Column gap="xs">
            {hasBacklog && (
              <Button
                label={t('summary.continue', { count: Math.min(dueCount, MAX_BATCH_SIZE) })}
                onPress={onDismiss}
              />
            )}
            <Button
              variant={hasBacklog ? 'text' : 'primary'}
              label={t('common:actions.goToToday')}
              onPress={() => router.navigate('/today')}
            />
          </Column>
        </DoubleTapGuard>
      }
    >
      <ResultHeading
        illustration="all_done"
        title={title}
        message={t('summary.recalled', {
          count: reviews.length,
          recalledCount: reviews.length - lapses.length,
        })}
      />
      <GradeCounts reviews={reviews} />
      <Notice
        tone="success"
        icon={Clock}
        message={hasBacklog ? t('summary.remaining', { count: dueCount }) : nothingDueMessage}
      />
      <DeckNotices />
      <ForgottenTerms lapses={lapses} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradeCount: { flex: 1, alignItems: 'center', paddingVertical: SPACING.md },
});
