import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from '../parts/Stroke';
import { TrafficCone } from '../parts/TrafficCone';

export function SignpostSpot() {
  return (
    <G>
      <Ellipse cx={6} cy={54} rx={48} ry={4} fill={palette.greenDeep} opacity={0.18} />
      <Rect x={-10} y={-58} width={9} height={112} rx={4} fill={palette.steel} />
      <Path d="M-32-48h64l16 14-16 14h-64q-5 0-5-5v-18q0-5 5-5z" fill={palette.greenDark} />
      <Stroke d="M-24-34h30M16-34h10" color={palette.white} width={5} />
      <Path d="M16-13h-56L-56 1l16 14h56q5 0 5-5V-8q0-5-5-5z" fill={palette.yellow} />
      <Stroke d="M-34 1H8" color={palette.charcoal} width={5} />
      <G transform="translate(34 51) scale(1.8)">
        <TrafficCone x={0} />
      </G>
    </G>
  );
}
