import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Column, EmptyState, ErrorNotice, Screen, SectionHeader } from '@/components';
import { useLearnerRecords } from '@/lib/learner';
import { SPACING } from '@/lib/theme';
import { SafetyPhrasesLink } from '@/modules/drill';
import { RetakeRow } from '@/modules/placement';

import { useScorecardHistory } from '../data/use-scorecard-history';
import { ActivityChart } from './ActivityChart';
import { ScorecardRow } from './ScorecardRow';
import { SkillAverages } from './SkillAverages';
import { StatTiles } from './StatTiles';

export function ProgressScreen() {
  const { t } = useTranslation('progress');
  const hasActivity = useLearnerRecords((records) => records.streak.lastActiveDate !== null);
  const { scorecards, hasMore, loadMore, isLoading, error } = useScorecardHistory();

  if (!hasActivity) {
    return (
      <Screen>
        <StatTiles />
        <RetakeRow />
        <EmptyState
          illustration="no_progress"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => router.navigate('/today') }}
        />
      </Screen>
    );
  }

  return (
    <Screen scrollable={false} padded={false}>
      <FlashList
        testID="scorecard-list"
        data={scorecards}
        keyExtractor={(scorecard) => scorecard.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="md">
            <StatTiles />
            <ActivityChart />
            <SkillAverages />
            <SafetyPhrasesLink />
            <RetakeRow />
            {scorecards.length > 0 && <SectionHeader title={t('scorecards.title')} />}
          </Column>
        }
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ScorecardRow scorecard={item} />
          </View>
        )}
        ListFooterComponent={
          <Column gap="md" style={styles.item}>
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
  item: { paddingTop: SPACING.md },
});
