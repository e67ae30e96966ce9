import type { Composer } from '../../data/use-answer-composer';

export interface PanelProps {
  composer: Composer;
  isBusy: boolean;
  onHint?: () => void;
}
