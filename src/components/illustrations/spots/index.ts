import { AllDoneSpot } from './AllDoneSpot';
import { DownloadSpot } from './DownloadSpot';
import { ErrorSpot } from './ErrorSpot';
import { HeadphonesSpot } from './HeadphonesSpot';
import { LockedSpot } from './LockedSpot';
import { MailSpot } from './MailSpot';
import { NoCardsSpot } from './NoCardsSpot';
import { NoProgressSpot } from './NoProgressSpot';
import { NoResultsSpot } from './NoResultsSpot';
import { NothingDueSpot } from './NothingDueSpot';
import { OfflineSpot } from './OfflineSpot';
import { PlacementSpot } from './PlacementSpot';
import { ReminderSpot } from './ReminderSpot';
import { ShieldSpot } from './ShieldSpot';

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
  mail: MailSpot,
  reminder: ReminderSpot,
  locked: LockedSpot,
  shield: ShieldSpot,
  headphones: HeadphonesSpot,
};
