import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { HardHat } from '../parts/HardHat';
import { Sparkle } from '../parts/Sparkle';

export function MailSpot() {
  return (
    <G>
      <Path d="M-50-12L0-50l50 38v50H-50z" fill={palette.greenDeep} />
      <Rect x={-37} y={-44} width={74} height={76} rx={6} fill={palette.white} />
      <HardHat transform="translate(0 -6) scale(0.62)" />
      <Path d="M50-12v52a8 8 0 0 1-8 8h-84z" fill={palette.greenDark} />
      <Path d="M-50-12l96 59q-2 1-4 1h-84a8 8 0 0 1-8-8z" fill={palette.green} />
      <Sparkle transform="translate(54 -42) scale(1.3)" />
      <Sparkle transform="translate(-56 -34) scale(0.8)" />
    </G>
  );
}
