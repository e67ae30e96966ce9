import { PLACEMENT_ITEM_COUNT } from '@caplamp/domain/placement';
import { Redirect } from 'expo-router';

import { useCatalogue } from '@/lib/catalogue';

import { usePendingRetakeDate } from '../data/use-pending-retake-date';
import { useStoredPlacement } from '../data/use-stored-placement';
import { IntroductionStep } from './IntroductionStep';
import { ItemStep } from './ItemStep';
import { UnavailableStep } from './UnavailableStep';

export function PlacementScreen() {
  const { placementItems } = useCatalogue();
  const retakeDate = usePendingRetakeDate();
  const { state, isExpired } = useStoredPlacement();

  // Recording a result sets `retakeDate`, so this also redirects after the last item.
  if (retakeDate) return <Redirect href="/placement/result" />;
  if (state?.currentItem)
    return <ItemStep key={state.currentItem.id} state={state} item={state.currentItem} />;
  if (placementItems.length >= PLACEMENT_ITEM_COUNT)
    return <IntroductionStep isExpired={isExpired} />;
  return <UnavailableStep />;
}
