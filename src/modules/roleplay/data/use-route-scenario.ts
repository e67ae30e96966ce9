import { isLevelLocked } from '@caplamp/domain/common';
import { useLocalSearchParams } from 'expo-router';

import { useCatalogue } from '@/lib/catalogue';
import { useLearnerRecords, useUnobservedLocalValue } from '@/lib/learner';

import type { RolePlayDraft } from '../logic/role-play-content';
import { getDraftName } from './use-stored-role-play';

/** The scenario of the route's `id`. A started session outlives its catalogue entry and a level drop. */
export function useRouteScenario() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { scenariosById } = useCatalogue();
  const learnerLevel = useLearnerRecords((records) => records.profile.level);
  const [draft] = useUnobservedLocalValue<RolePlayDraft>(getDraftName(id));
  const scenario = scenariosById.get(id) ?? draft?.content.scenario;
  const isLocked = scenario !== undefined && !draft && isLevelLocked(scenario.level, learnerLevel);
  return { scenario, isLocked };
}
