import { SUSPENSION_LAPSE_COUNT, type SrsCard } from '@caplamp/domain/srs';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  navigateBack,
  Notice,
  SaveError,
  Screen,
  ScreenHeader,
} from '@/components';
import { useCatalogue } from '@/lib/catalogue';
import { useExclusiveOperations } from '@/lib/learner';
import { SPACING } from '@/lib/theme';
import { TermCard } from '@/modules/vocabulary';
import { triggerHaptic } from '@/services';

import { useCards } from '../data/use-cards';

export function SuspendedCardsScreen() {
  const { t } = useTranslation(['review', 'vocabulary']);
  const { vocabItemsById } = useCatalogue();
  const { recordOperations, error } = useExclusiveOperations();
  const rows = useCards().flatMap((card) => {
    const vocabItem = vocabItemsById.get(card.vocabItemId);
    return vocabItem && card.state === 'suspended' ? { card, vocabItem } : [];
  });
  const header = <ScreenHeader title={t('suspended.title')} onBack={navigateBack} />;

  function restoreCard({ vocabItemId, lastEventId }: SrsCard) {
    recordOperations([{ type: 'restore_card', vocabItemId, previousEventId: lastEventId }], () =>
      triggerHaptic('success'),
    );
  }

  if (rows.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="all_done"
          title={t('suspended.emptyTitle')}
          message={t('suspended.emptyMessage')}
          action={{ label: t('vocabulary:openReview'), onPress: () => router.dismissTo('/review') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      scrollable={false}
      padded={false}
      header={header}
      footer={error && <SaveError error={error} />}
    >
      <FlashList
        data={rows}
        keyExtractor={({ vocabItem }) => vocabItem.id}
        ListHeaderComponent={
          <Notice message={t('suspended.explanation', { lapseCount: SUSPENSION_LAPSE_COUNT })} />
        }
        ListHeaderComponentStyle={styles.explanation}
        renderItem={({ item: { card, vocabItem } }) => (
          <TermCard
            vocabItem={vocabItem}
            action={
              <Button
                compact
                variant="tinted"
                icon={RotateCcw}
                label={t('suspended.restore')}
                aria-label={t('suspended.restoreLabel', { term: vocabItem.term })}
                onPress={() => restoreCard(card)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { padding: SPACING.lg },
});
