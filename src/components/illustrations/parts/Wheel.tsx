import { Circle, G } from 'react-native-svg';

import { palette } from '../palette';

/** The tire rests on y = 0. */
export function Wheel({ x, radius }: { x: number; radius: number }) {
  return (
    <G transform={`translate(${x} ${-radius}) scale(${radius / 20})`}>
      <Circle r={19} fill={palette.black} />
      <Circle
        r={19}
        fill="none"
        stroke={palette.black}
        strokeWidth={2.5}
        strokeDasharray="5 2.46"
      />
      <Circle r={14.5} fill={palette.charcoal} />
      <Circle r={9.5} fill={palette.yellow} />
      <Circle r={6} fill={palette.yellowDark} />
      <Circle r={3} fill={palette.yellowLight} />
    </G>
  );
}
