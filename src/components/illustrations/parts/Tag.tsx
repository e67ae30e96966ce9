import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from './Stroke';

/** 12 by 20 units. The origin is the eyelet. */
export function Tag({ transform, color }: { transform: string; color: string }) {
  return (
    <G transform={transform}>
      <Path d="M-3-3h6l3 4v16H-6V1z" fill={color} />
      <Rect x={-4.5} y={6} width={9} height={9.5} rx={1} fill={palette.white} />
      <Circle cy={0.5} r={1.4} fill={palette.white} />
      <Stroke d="M-2.5 9h5M-2.5 12.5h3" color={palette.steelDeep} width={1} />
    </G>
  );
}
