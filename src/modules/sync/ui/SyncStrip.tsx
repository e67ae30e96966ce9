import { SyncStatusStrip } from '@/components';
import { useSyncStatus } from '@/lib/sync';

/** Hidden while sync works, so that each result does not shift the screen for a moment. */
export function SyncStrip() {
  const { isOnline, isRetrying, unsyncedCount } = useSyncStatus();
  if (isOnline && !isRetrying) return null;
  return <SyncStatusStrip isOffline={!isOnline} unsyncedCount={unsyncedCount} />;
}
