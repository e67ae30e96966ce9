import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';

import { useFilters } from '../data/FiltersProvider';
import { filterItems, type CourseItem } from '../logic/filters';
import { SectionedList } from './SectionedList';

interface FilteredListProps<Item> {
  items: Item[];
  groups: { title: string; includesItem: (item: Item) => boolean }[];
  isDone: (item: Item) => boolean;
  renderItem: (item: Item) => ReactElement;
  columnCount?: number;
}

function NoItemsScreen({ isFiltered }: { isFiltered: boolean }) {
  const { t } = useTranslation('learn');
  const { changeFilters } = useFilters();
  const clearAction = {
    label: t('empty.clearFilters'),
    onPress: () => changeFilters({ setting: 'all', level: 'all' }),
  };

  return (
    <Screen>
      <EmptyState
        illustration="no_results"
        title={t('empty.title')}
        message={t(isFiltered ? 'empty.filteredMessage' : 'empty.message')}
        action={isFiltered ? clearAction : undefined}
      />
    </Screen>
  );
}

/** Lists the `items` that pass the shared filters, in one section for each of `groups`. */
export function FilteredList<Item extends CourseItem>({
  items,
  groups,
  isDone,
  ...listProps
}: FilteredListProps<Item>) {
  const { t } = useTranslation('learn');
  const { filters, profile } = useFilters();
  const visibleItems = filterItems(items, filters, profile);
  if (visibleItems.length === 0) return <NoItemsScreen isFiltered={items.length > 0} />;

  const sections = groups.map(({ title, includesItem }) => {
    const sectionItems = visibleItems.filter(includesItem);
    const doneCount = sectionItems.filter(isDone).length;
    const detail = t('doneCount', { doneCount, totalCount: sectionItems.length });
    return { title, detail, items: sectionItems };
  });

  const filterKey = `${filters.setting}:${filters.level}`;
  return <SectionedList scrollResetKey={filterKey} sections={sections} {...listProps} />;
}
