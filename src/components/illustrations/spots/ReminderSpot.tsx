import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from '../parts/Stroke';

export function ReminderSpot() {
  return (
    <G>
      <Circle cy={39} r={12} fill={palette.yellowDark} />
      <Circle cy={-46} r={7} fill={palette.yellowDark} />
      <Path d="M-32-10a32 34 0 0 1 64 0q0 24 10 36h-84q10-12 10-36z" fill={palette.yellow} />
      <Rect x={-46} y={24} width={92} height={12} rx={6} fill={palette.yellowLight} />
      <Stroke d="M-21-10q0-16 12-22" color={palette.yellowPale} width={4.5} />
      <Stroke
        d="M-44-20q0-14 9-24M44-20q0-14-9-24M-55-26q1-12 7-22M55-26q-1-12-7-22"
        color={palette.green}
        width={4}
      />
    </G>
  );
}
