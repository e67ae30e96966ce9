import { G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from './Stroke';

/** 64 by 80 units, centered on the origin. */
export function Flashcard({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Rect x={-32} y={-37} width={64} height={80} rx={9} fill={palette.steelLight} />
      <Rect x={-32} y={-40} width={64} height={80} rx={9} fill={palette.white} />
      <Rect x={-22} y={-29} width={20} height={8} rx={4} fill={palette.yellowLight} />
      <Stroke d="M-19-6h34" color={palette.steelDeep} width={6} />
      <Stroke d="M-20 9h40M-20 20h24" color={palette.steelLight} width={4} />
    </G>
  );
}
