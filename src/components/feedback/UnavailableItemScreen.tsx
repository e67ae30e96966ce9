import { shiftLevel, type Level } from '@caplamp/domain/common';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { SpotIllustrationName } from '../illustrations';
import { Screen } from '../layout/Screen';
import { navigateBack } from '../navigation/navigate-back';
import { ScreenHeader } from '../navigation/ScreenHeader';
import { EmptyState } from './EmptyState';

interface UnavailableItemScreenProps {
  headerTitle: string;
  illustration: SpotIllustrationName;
  title: string;
  message: string;
}

function UnavailableItemScreen({ headerTitle, ...emptyStateProps }: UnavailableItemScreenProps) {
  const { t } = useTranslation('learn');
  return (
    <Screen header={<ScreenHeader title={headerTitle} onBack={navigateBack} />}>
      <EmptyState
        {...emptyStateProps}
        action={{ label: t('browse'), onPress: () => router.dismissTo('/learn/processes') }}
      />
    </Screen>
  );
}

/** For a lesson or vocabulary set above the learner's level + 1. `level` is the item's. */
export function LockedItemScreen({ title, level }: { title: string; level: Level }) {
  const { t } = useTranslation(['learn', 'common']);
  return (
    <UnavailableItemScreen
      headerTitle={title}
      illustration="locked"
      title={t('common:opensAtLevel', { level: shiftLevel(level, -1) })}
      message={t('lockedMessage', { level })}
    />
  );
}

/** For an id that is not in the catalogue. */
export function MissingItemScreen() {
  const { t } = useTranslation(['learn', 'common']);
  return (
    <UnavailableItemScreen
      headerTitle={t('common:tabs.learn')}
      illustration="signpost"
      title={t('missing.title')}
      message={t('missing.message')}
    />
  );
}
