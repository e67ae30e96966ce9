import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Column, ErrorNotice, navigateBack, Screen, ScreenHeader } from '@/components';
import { SPACING } from '@/lib/theme';

import { useScorecardHistory } from '../data/use-scorecard-history';
import { NoProgressState } from './NoProgressState';
import { ScorecardRow } from './ScorecardRow';

export function ScorecardListScreen() {
  const { t } = useTranslation('progress');
  const { scorecards, hasMore, loadMore, isLoading, error } = useScorecardHistory();
  const header = <ScreenHeader title={t('scorecards.title')} onBack={navigateBack} />;

  if (scorecards.length === 0) {
    return (
      <Screen header={header}>
        <NoProgressState />
      </Screen>
    );
  }

  return (
    <Screen header={header} scrollable={false} padded={false}>
      <FlashList
        testID="scorecard-list"
        data={scorecards}
        keyExtractor={(scorecard) => scorecard.id}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ScorecardRow scorecard={item} />
          </View>
        )}
        ListFooterComponent={
          <Column gap="md">
            <ErrorNotice error={error} />
            {hasMore && (
              <Button
                variant="secondary"
                label={t('scorecards.loadMore')}
                loading={isLoading}
                onPress={loadMore}
              />
            )}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  item: { paddingBottom: SPACING.md },
});
