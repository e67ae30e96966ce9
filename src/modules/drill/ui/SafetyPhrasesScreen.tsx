import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, navigateBack, Screen, ScreenHeader, SectionHeader } from '@/components';
import { SPACING } from '@/lib/theme';

import { useSafetyPhrases } from '../data/use-safety-phrases';
import type { SafetyPhrase } from '../logic/safety-phrases';
import { MasterySummary } from './MasterySummary';
import { SafetyPhraseCard } from './SafetyPhraseCard';

type ListItem = SafetyPhrase | { title: string; detail: string };

const SECTION_STATUSES = ['scheduled', 'passed', 'mastered'] as const;

export function SafetyPhrasesScreen() {
  const { t } = useTranslation('drill', { keyPrefix: 'phrases' });
  const phrases = useSafetyPhrases();
  const header = <ScreenHeader title={t('title')} onBack={navigateBack} />;
  const items = SECTION_STATUSES.flatMap((status): ListItem[] => {
    const sectionPhrases = phrases.filter((phrase) => phrase.status === status);
    if (sectionPhrases.length === 0) return [];
    return [{ title: t(status), detail: String(sectionPhrases.length) }, ...sectionPhrases];
  });

  if (items.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="shield"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => router.dismissTo('/learn/scenarios') }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} scrollable={false} padded={false}>
      <FlashList
        data={items}
        keyExtractor={(item) => ('nodeId' in item ? item.nodeId : item.title)}
        getItemType={(item) => ('nodeId' in item ? 'phrase' : 'header')}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<MasterySummary phrases={phrases} />}
        ListHeaderComponentStyle={styles.item}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {'nodeId' in item ? <SafetyPhraseCard {...item} /> : <SectionHeader {...item} />}
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  item: { paddingBottom: SPACING.md },
});
