import { createContext, use, useMemo, useState, type PropsWithChildren } from 'react';

import { useLearnerRecords } from '@/lib/learner';

import { getDefaultFilters, type FilterProfile, type Filters } from '../logic/filters';

interface FiltersState {
  filters: Filters;
  profile: FilterProfile;
  changeFilters: (changes: Partial<Filters>) => void;
}

const FiltersContext = createContext<FiltersState | null>(null);

/** A filter follows the profile until the learner changes it. */
export function FiltersProvider({ children }: PropsWithChildren) {
  const [overrides, setOverrides] = useState<Partial<Filters>>({});
  const profile = useLearnerRecords(({ profile: { level, settings } }) => ({
    level: level ?? 'A1',
    settings,
  }));

  const state = useMemo<FiltersState>(
    () => ({
      filters: { ...getDefaultFilters(profile), ...overrides },
      profile,
      changeFilters: (changes) => setOverrides({ ...overrides, ...changes }),
    }),
    [overrides, profile],
  );

  return <FiltersContext value={state}>{children}</FiltersContext>;
}

export function useFilters(): FiltersState {
  const state = use(FiltersContext);
  if (!state) throw new Error('useFilters was called outside FiltersProvider');
  return state;
}
