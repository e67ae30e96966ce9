import { LEVELS, WORK_SETTINGS } from '@caplamp/domain/common';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip, IconButton, Row, SelectSheet, WORK_SETTING_ICONS } from '@/components';
import { SPACING } from '@/lib/theme';

import { useFilters } from '../data/FiltersProvider';
import type { Filters } from '../logic/filters';

interface FilterOption<Value> {
  value: Value;
  label: string;
  /** Defaults to `label`. */
  chipLabel?: string;
  description?: string;
  icon?: LucideIcon;
}

interface FilterSelectProps<Value> {
  title: string;
  options: FilterOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function FilterSelect<Value extends string>(props: FilterSelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  const label = selectedOption?.chipLabel ?? selectedOption?.label ?? props.title;

  return (
    <>
      <FilterChip
        dropdown
        label={label}
        aria-label={`${props.title}: ${label}`}
        selected={props.value !== 'all'}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet {...props} visible={isOpen} onDismiss={() => setIsOpen(false)} />
    </>
  );
}

function SettingFilter() {
  const { t } = useTranslation(['learn', 'common']);
  const { filters, profile, changeFilters } = useFilters();
  const settingNames = profile.settings.map((setting) => t(`common:workSettings.${setting}`));
  const options: FilterOption<Filters['setting']>[] = [
    {
      value: 'profile',
      label: t('settingFilter.profile'),
      chipLabel: settingNames.length === 1 ? settingNames[0] : undefined,
      description: t('settingFilter.profileDescription', { settings: settingNames.join(', ') }),
      icon: HardHat,
    },
    { value: 'all', label: t('settingFilter.all'), icon: LayoutGrid },
    ...WORK_SETTINGS.map((setting) => ({
      value: setting,
      label: t(`common:workSettings.${setting}`),
      icon: WORK_SETTING_ICONS[setting],
    })),
  ];

  return (
    <FilterSelect
      title={t('settingFilter.title')}
      options={options}
      value={filters.setting}
      onChange={(setting) => changeFilters({ setting })}
    />
  );
}

function LevelFilter() {
  const { t } = useTranslation(['learn', 'common']);
  const { filters, profile, changeFilters } = useFilters();
  const options: FilterOption<Filters['level']>[] = [
    {
      value: 'profile',
      label: t('levelFilter.profile', { level: profile.level }),
      description: t('levelFilter.profileDescription'),
    },
    { value: 'all', label: t('levelFilter.all'), chipLabel: 'A1–C1' },
    ...LEVELS.map((level) => ({
      value: level,
      label: `${level} · ${t(`common:levelNames.${level}`)}`,
      chipLabel: t('common:level', { level }),
    })),
  ];

  return (
    <FilterSelect
      title={t('levelFilter.title')}
      options={options}
      value={filters.level}
      onChange={(level) => changeFilters({ level })}
    />
  );
}

export function FilterBar() {
  const { t } = useTranslation('learn');
  return (
    <Row gap="sm">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <SettingFilter />
        <LevelFilter />
      </ScrollView>
      <IconButton
        variant="tinted"
        icon={Search}
        label={t('search.open')}
        onPress={() => router.navigate('/search')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm },
});
