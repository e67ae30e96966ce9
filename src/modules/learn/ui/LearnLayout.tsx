import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, SegmentedControl } from '@/components';
import { SPACING } from '@/lib/theme';

import { FiltersProvider } from '../data/FiltersProvider';
import { FilterBar } from './FilterBar';

const TAB_NAMES = ['processes', 'lessons', 'scenarios'] as const;

function LearnTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation('learn');
  return (
    <Column gap="sm" style={styles.bar}>
      <SegmentedControl
        options={TAB_NAMES.map((name) => ({ value: name, label: t(`tabs.${name}`) }))}
        value={TAB_NAMES[state.index] ?? 'processes'}
        onChange={(name) => navigation.navigate(name)}
      />
      <FilterBar />
    </Column>
  );
}

export function LearnLayout() {
  return (
    <FiltersProvider>
      <Tabs
        backBehavior="none"
        tabBar={(props) => <LearnTabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </FiltersProvider>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
