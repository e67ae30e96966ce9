import CircleStop from 'lucide-react-native/icons/circle-stop';
import Snail from 'lucide-react-native/icons/snail';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import type { PlaybackRate } from '@/services';

import type { Playback } from '../../data/use-playback';
import { PlaybackAction } from './PlaybackAction';

const RATE_ICONS = { normal: Volume2, slow: Snail };

/** Starts `playback` at `rate`, or stops it. The label stays, so that its neighbours do not move. */
export function RateAction({ playback, rate }: { playback: Playback; rate: PlaybackRate }) {
  const { t } = useTranslation('voice');
  const isActive = playback.activeRate === rate;
  return (
    <PlaybackAction
      icon={isActive ? CircleStop : RATE_ICONS[rate]}
      label={t(`playback.rates.${rate}`)}
      isActive={isActive}
      onPress={() => playback.toggle(rate)}
    />
  );
}
