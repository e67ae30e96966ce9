import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components';
import { SPACING } from '@/lib/theme';

export interface Section<Item> {
  title: string;
  detail?: string;
  items: Item[];
}

type ListEntry<Item> = { key: string } & (
  { type: 'header'; section: Section<Item> } | { type: 'item'; item: Item }
);

interface SectionedListProps<Item> {
  /** A section without items is not shown. */
  sections: Section<Item>[];
  renderItem: (item: Item) => ReactElement;
  /** The list scrolls to its start when this value changes. */
  scrollResetKey: string;
  columnCount?: number;
}

const PAGE_SIZE = 24;
/** Half of the gap between two cells. */
const CELL_PADDING = SPACING.md / 2;

function listEntries<Item extends { id: string }>(section: Section<Item>): ListEntry<Item>[] {
  if (section.items.length === 0) return [];
  return [
    { type: 'header', key: section.title, section },
    ...section.items.map((item) => ({ type: 'item' as const, key: item.id, item })),
  ];
}

export function SectionedList<Item extends { id: string }>({
  sections,
  renderItem,
  scrollResetKey,
  columnCount = 1,
}: SectionedListProps<Item>) {
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  const navigation = useNavigation();
  const [entryCount, setEntryCount] = useState(PAGE_SIZE);
  const entries = sections.flatMap(listEntries);

  // Hidden rows can measure as 0 high, and FlashList then renders every entry that it has.
  function appendPage() {
    if (navigation.isFocused() && entryCount < entries.length)
      setEntryCount(entryCount + PAGE_SIZE);
  }

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={entries.slice(0, entryCount)}
      onEndReached={appendPage}
      onEndReachedThreshold={1.5}
      numColumns={columnCount}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      overrideItemLayout={(layout, entry) => {
        layout.span = entry.type === 'header' ? columnCount : 1;
      }}
      renderItem={({ item: entry }) => (
        <View style={styles.cell}>
          {entry.type === 'header' ? (
            <SectionHeader title={entry.section.title} detail={entry.section.detail} />
          ) : (
            renderItem(entry.item)
          )}
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      // A list of locked items has no control through which a keyboard could scroll it.
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - CELL_PADDING, paddingBottom: SPACING.md },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
