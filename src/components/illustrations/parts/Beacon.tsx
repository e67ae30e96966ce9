import { G, Path } from 'react-native-svg';

import { Stroke } from './Stroke';

/** `x` and `y` locate the center of the base. */
export function Beacon({ x, y, color }: { x: number; y: number; color: string }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M-3.5 0v-3a3.5 3.5 0 0 1 7 0v3z" fill={color} />
      <Stroke d="M0-9.5v-3M-6-7l-2-2M6-7l2-2" color={color} width={1.4} />
    </G>
  );
}
