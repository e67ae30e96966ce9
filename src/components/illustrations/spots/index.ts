import { AllDoneSpot } from './AllDoneSpot';
import { DownloadSpot } from './DownloadSpot';
import { ErrorSpot } from './ErrorSpot';
import { KeySpot } from './KeySpot';
import { LockedSpot } from './LockedSpot';
import { NoCardsSpot } from './NoCardsSpot';
import { NoProgressSpot } from './NoProgressSpot';
import { NoResultsSpot } from './NoResultsSpot';
import { NothingDueSpot } from './NothingDueSpot';
import { OfflineSpot } from './OfflineSpot';
import { PlacementSpot } from './PlacementSpot';
import { ReminderSpot } from './ReminderSpot';
import { SearchSpot } from './SearchSpot';
import { ShieldSpot } from './ShieldSpot';
import { SignpostSpot } from './SignpostSpot';

/** Each spot is centered on the origin, within -80 to 80 on both axes. */
export const SPOTS = {
  placement: PlacementSpot,
  all_done: AllDoneSpot,
  no_cards: NoCardsSpot,
  nothing_due: NothingDueSpot,
  no_progress: NoProgressSpot,
  no_results: NoResultsSpot,
  offline: OfflineSpot,
  error: ErrorSpot,
  download: DownloadSpot,
  reminder: ReminderSpot,
  locked: LockedSpot,
  shield: ShieldSpot,
  key: KeySpot,
  search: SearchSpot,
  signpost: SignpostSpot,
};
