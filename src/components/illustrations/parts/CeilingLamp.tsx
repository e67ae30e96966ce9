import { Circle, G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from './Stroke';

/** The light cone extends from `y` to the back edge of the ground. */
export function CeilingLamp({ x, y }: { x: number; y: number }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d={`M-6 0H6L30 ${-y - 10}H-30z`} fill={palette.yellowPale} opacity={0.1} />
      <Stroke d={`M0-4V${-120 - y}`} color={palette.steelDark} width={1} />
      <Circle r={3.5} fill={palette.yellowPale} />
      <Path d="M-8 0q1-6 8-6t8 6z" fill={palette.steelDark} />
    </G>
  );
}
