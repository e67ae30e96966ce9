import {
  isPlacementExpired,
  PLACEMENT_ITEM_COUNT,
  type PlacementState,
} from '@caplamp/domain/placement';

import { useLocalValue } from '@/lib/learner';
import { useCurrentTime } from '@/lib/time';

import { usePendingRetakeDate } from './use-pending-retake-date';

export function useStoredPlacement() {
  const [storedState, saveState] = useLocalValue<PlacementState>('placement-state');
  const { now } = useCurrentTime();
  const isExpired = storedState !== null && isPlacementExpired(storedState.startedAt, now);
  return { state: isExpired ? null : storedState, isExpired, saveState };
}

/** The progress of the unfinished test. A test that was finished on another phone ends it. */
export function useResumablePlacement() {
  const { state } = useStoredPlacement();
  const retakeDate = usePendingRetakeDate();
  if (!state || retakeDate) return null;
  return { current: state.responses.length + 1, total: PLACEMENT_ITEM_COUNT };
}
