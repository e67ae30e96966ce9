import { isLevelLocked } from '@caplamp/domain/common';
import { useLocalSearchParams } from 'expo-router';

import { useCatalogue } from '@/lib/catalogue';
import { useLearnerRecords } from '@/lib/learner';

import { useStoredDraft } from './use-stored-role-play';

/** The scenario of the route's `id`. A started session outlives its catalogue entry and a level drop. */
export function useRouteScenario() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { scenariosById } = useCatalogue();
  const learnerLevel = useLearnerRecords((records) => records.profile.level);
  const [draft] = useStoredDraft(id);
  const scenario = scenariosById.get(id) ?? draft?.content.scenario;
  const isLocked = scenario !== undefined && !draft && isLevelLocked(scenario.level, learnerLevel);
  return { scenario, isLocked };
}
