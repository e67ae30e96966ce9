import { G, Path } from 'react-native-svg';

import { palette } from '../palette';

/** 60 units wide. The origin is the center of the base. */
export function RockPile({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M-30 0l6-11 9-3 5-9 11-4 10 7 3 7 10 3 6 10z" fill={palette.rock} />
      <Path
        d="M-15-14l5-9 11-4 2 9-9 6zM-30 0l6-11 8 3-3 8zM5-8l9-5 10 3-11 3z"
        fill={palette.rockLight}
      />
      <Path d="M3-18l8-2 3 7-9 5-2 8h-14l5-12zM16 0l8-10 6 10z" fill={palette.rockDark} />
    </G>
  );
}
