import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Beacon } from '../parts/Beacon';
import { Boulder } from '../parts/Boulder';
import { Stroke } from '../parts/Stroke';
import { Wheel } from '../parts/Wheel';

export function CrackedWallSubject() {
  return (
    <G>
      {/* Benches and cracks */}
      <Path d="M-12 0l8-32H8l7-30h11l7-31h29l8 40 8 53z" fill={palette.rock} />
      <Path
        d="M-12 0l8-32H8L0 0zM8-32l7-30h11l-8 30zM26-62l7-31h11l-8 31z"
        fill={palette.rockLight}
      />
      <Path d="M62-93l8 40 8 53H62l3-44z" fill={palette.rockDark} />
      <Stroke
        d="M52-92l-6 17 7 12-13 18 5 13-12 20M53-63l7 12M40-45l-12 7"
        color={palette.black}
        width={2.6}
      />
      <Boulder transform="translate(14 -6) scale(0.85)" />
      {/* Slope radar */}
      <Stroke d="M-54-24v-24" color={palette.steelLight} width={4} />
      <Path d="M-50-72a20 21 0 0 0 6 41z" fill={palette.white} />
      <Stroke d="M-47-52l10-1.5" color={palette.steelLight} width={2.5} />
      <Stroke
        d="M-30-62q5 7 2 15M-22-69q9 12 4 27M-13-76q12 16 5 35"
        color={palette.yellowLight}
        width={2.4}
      />
      <Rect x={-74} y={-25} width={40} height={17} rx={3} fill={palette.orange} />
      <Beacon x={-68} y={-25} color={palette.red} />
      <Wheel x={-54} radius={8} />
    </G>
  );
}
