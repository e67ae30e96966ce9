import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { openPitPalettes, palette } from '../palette';
import { MoonAndStars } from '../parts/MoonAndStars';
import { PitBenches } from '../parts/PitBenches';
import { Sky } from '../parts/Sky';
import { Stroke } from '../parts/Stroke';

const colors = openPitPalettes.night;

export function OpenPitNight() {
  return (
    <G>
      <Sky colors={colors} />
      <MoonAndStars />
      <PitBenches colors={colors} />
      {/* Lighting tower */}
      <Path d="M-102-86L120-10H-84z" fill={palette.yellowPale} opacity={0.11} />
      <Ellipse cx={8} cy={1} rx={108} ry={10} fill={palette.yellowPale} opacity={0.1} />
      <Stroke d="M-106-12v-72" color={palette.steel} width={2} />
      <Rect x={-114} y={-90} width={16} height={7} rx={2} fill={palette.yellowPale} />
      <Rect x={-115} y={-16} width={18} height={10} rx={2} fill={palette.yellowDark} />
    </G>
  );
}
