import { PLACEMENT_ITEM_COUNT } from '@caplamp/domain/placement';
import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, navigateBack, Screen, ScreenHeader } from '@/components';
import { useCatalogue } from '@/lib/catalogue';

import { usePendingRetakeDate } from '../data/use-pending-retake-date';
import { useStoredPlacement } from '../data/use-stored-placement';
import { IntroductionStep } from './IntroductionStep';
import { ItemStep } from './ItemStep';

export function PlacementScreen() {
  const { t } = useTranslation('placement');
  const { placementItems } = useCatalogue();
  const retakeDate = usePendingRetakeDate();
  const { state, isExpired } = useStoredPlacement();

  // Recording a result sets `retakeDate`, so this also redirects after the last item.
  if (retakeDate) return <Redirect href="/placement/result" />;
  if (state?.currentItem)
    return <ItemStep key={state.currentItem.id} state={state} item={state.currentItem} />;
  if (placementItems.length >= PLACEMENT_ITEM_COUNT)
    return <IntroductionStep isExpired={isExpired} />;

  return (
    <Screen header={<ScreenHeader title={t('title')} onClose={navigateBack} />}>
      <EmptyState
        illustration="download"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
    </Screen>
  );
}
