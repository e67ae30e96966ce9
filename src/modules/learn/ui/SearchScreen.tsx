import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Column,
  EmptyState,
  HeaderBar,
  IconButton,
  navigateBack,
  Screen,
  TextField,
} from '@/components';
import { useCatalogue } from '@/lib/catalogue';
import { SPACING } from '@/lib/theme';

import { searchCatalogue } from '../logic/search-catalogue';
import { LessonCard } from './LessonCard';
import { ScenarioCard } from './ScenarioCard';
import { SectionedList } from './SectionedList';
import { TermResultCard, VocabSetResultCard } from './VocabResultCards';

const MAX_QUERY_LENGTH = 80;

function NoResults({ query }: { query: string }) {
  const { t } = useTranslation('learn');
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.noResults}>
      <EmptyState
        illustration={query ? 'no_results' : 'search'}
        title={query ? t('search.emptyTitle', { query }) : t('search.promptTitle')}
        message={t(query ? 'search.emptyMessage' : 'search.promptMessage')}
      />
    </ScrollView>
  );
}

const SearchResults = memo(function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation('learn');
  const { terms, vocabSets, scenarios, lessons } = searchCatalogue(useCatalogue(), query);
  const sections = [
    {
      title: t('search.terms'),
      items: terms.map((term) => ({ id: term.vocabItem.id, card: <TermResultCard {...term} /> })),
    },
    {
      title: t('tabs.scenarios'),
      items: scenarios.map((item) => ({ id: item.id, card: <ScenarioCard scenario={item} /> })),
    },
    {
      title: t('tabs.processes'),
      items: vocabSets.map((item) => ({
        id: item.id,
        card: <VocabSetResultCard vocabSet={item} />,
      })),
    },
    {
      title: t('tabs.lessons'),
      items: lessons.map((item) => ({ id: item.id, card: <LessonCard lesson={item} /> })),
    },
  ];

  if (sections.every((section) => section.items.length === 0)) return <NoResults query={query} />;
  return (
    <SectionedList
      scrollResetKey={query}
      sections={sections}
      renderItem={(result) => result.card}
    />
  );
});

/** Searches the whole course, whatever the filters of Learn are. */
export function SearchScreen() {
  const { t } = useTranslation('learn');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const clearButton = (
    <IconButton icon={X} label={t('search.clear')} onPress={() => setQuery('')} />
  );

  return (
    <Screen
      scrollable={false}
      padded={false}
      header={
        <HeaderBar onBack={navigateBack}>
          <Column flex={1} style={styles.field}>
            <TextField
              autoFocus
              labelHidden
              label={t('search.label')}
              icon={Search}
              value={query}
              onChangeText={setQuery}
              maxLength={MAX_QUERY_LENGTH}
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="search"
              trailing={query !== '' && clearButton}
            />
          </Column>
        </HeaderBar>
      }
    >
      {deferredQuery ? <SearchResults query={deferredQuery} /> : <NoResults query="" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingRight: SPACING.md },
  noResults: { flexGrow: 1, padding: SPACING.lg },
});
