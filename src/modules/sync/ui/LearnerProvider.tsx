import { useMemo, type PropsWithChildren } from 'react';

import { HeaderBar, Screen, Skeleton, SkeletonList } from '@/components';
import type { Account } from '@/lib/api';
import { useCatalogueSync, useStoredCatalogue } from '@/lib/catalogue';
import { LearnerContext, useOpenUserStorage, useUserState } from '@/lib/learner';
import { useBackgroundSync, useFeedbackPolling } from '@/lib/sync';

import { DownloadScreen } from './DownloadScreen';

function LoadingScreen() {
  return (
    <Screen
      header={
        <HeaderBar>
          <Skeleton width={96} height={20} />
        </HeaderBar>
      }
    >
      <Skeleton height={150} />
      <SkeletonList />
    </Screen>
  );
}

/** Runs both syncs, and renders `children` once the phone has the catalogue and the records. */
function SyncGate({ children }: PropsWithChildren) {
  const catalogue = useStoredCatalogue();
  const catalogueSync = useCatalogueSync();
  const recordSync = useBackgroundSync();
  useFeedbackPolling();
  const hasRecords = useUserState((state) => state.syncedAt !== null);

  if (catalogue.isPending) return <LoadingScreen />;
  if (catalogue.data && hasRecords) return children;
  return <DownloadScreen error={catalogueSync.error ?? recordSync.error} />;
}

export function LearnerProvider({ account, children }: PropsWithChildren<{ account: Account }>) {
  const storage = useOpenUserStorage(account.id);
  const learner = useMemo(() => storage && { account, storage }, [account, storage]);
  if (!learner) return <LoadingScreen />;

  return (
    <LearnerContext value={learner}>
      <SyncGate>{children}</SyncGate>
    </LearnerContext>
  );
}
