import { G, Path, Rect } from 'react-native-svg';

import { palette, type UndergroundPalette } from '../palette';
import { Ground } from './Ground';

export function Tunnel({ colors }: { colors: UndergroundPalette }) {
  return (
    <G>
      <Rect x={-224} y={-120} width={448} height={140} fill={colors.wall} />
      <Path
        d="M-176 0l3-48 13-32 30-22 52-12 70-4 80 3 56 12 32 24 14 33 2 46z"
        fill={colors.near}
      />
      <Path
        d="M-126 0l2-44 11-27 25-19 40-11 48-3 50 4 38 10 25 20 11 28 2 42z"
        fill={colors.middle}
      />
      <Path d="M-84 0l1-38 9-22 20-16 26-8 30-2 30 3 24 9 18 15 9 23 1 36z" fill={colors.far} />
      <Path d="M-48 0v-32l7-18 16-12 25-5 25 5 16 13 7 18V0z" fill={colors.end} />
      {/* Rock facets */}
      <Path
        d="M-216-84l20-14 12 14-18 10zM-208-38l16-10 8 16-16 6zM190-92l22 4-4 18-14-3zM188-40l18-12 12 18-18 8zM-160-44l16-12 8 16-14 10zM136-60l14-4 10 20-16 2zM-114-32l14-10 8 14-12 8zM94-36l14-8 8 18-14 4z"
        fill={palette.white}
        opacity={0.05}
      />
      <Ground color={colors.ground} />
    </G>
  );
}
