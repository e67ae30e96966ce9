import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from './Stroke';

/** The body is 32 units wide and centered on the origin. */
export function Padlock({ transform, color }: { transform: string; color: string }) {
  return (
    <G transform={transform}>
      <Stroke d="M-9-12v-9a9 9 0 0 1 18 0v9" color={palette.steel} width={4.5} />
      <Rect x={-16} y={-14} width={32} height={28} rx={5} fill={color} />
      <Path d="M9-14h2a5 5 0 0 1 5 5V9a5 5 0 0 1-5 5H9z" fill={palette.black} opacity={0.14} />
      <Path d="M-1.6 0a3.8 3.8 0 1 1 3.2 0l1 7h-5.2z" fill={palette.charcoal} />
    </G>
  );
}
