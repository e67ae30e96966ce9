import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';

/** Front view with a lit cap lamp, 64 units wide. The origin is the bottom center of the brim. */
export function HardHat({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M-27-6a27 28 0 0 1 54 0z" fill={palette.greenDark} />
      <Rect x={-6} y={-37} width={12} height={20} rx={4} fill={palette.green} />
      <Rect x={-32} y={-7.5} width={64} height={7.5} rx={3.75} fill={palette.greenDeep} />
      <Circle cy={-20} r={10} fill={palette.white} />
      <Circle cy={-20} r={6.8} fill={palette.yellow} />
      <Path
        d="M0-43v-7M-15-39.5l-4-6M15-39.5l4-6"
        stroke={palette.yellow}
        strokeWidth={3.8}
        strokeLinecap="round"
      />
    </G>
  );
}
