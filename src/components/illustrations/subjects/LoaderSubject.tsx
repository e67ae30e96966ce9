import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Beacon } from '../parts/Beacon';
import { RockPile } from '../parts/RockPile';
import { Stroke } from '../parts/Stroke';
import { Wheel } from '../parts/Wheel';

export function LoaderSubject() {
  return (
    <G>
      {/* Rear frame and cab */}
      <Rect x={-40} y={-25} width={72} height={13} fill={palette.charcoal} />
      <Path d="M-74-20v-17q0-5 6-6l38-3h28v32h-64z" fill={palette.yellow} />
      <Path d="M-74-37q0-5 6-6l38-3v5z" fill={palette.yellowLight} />
      <Stroke d="M-68-33v9M-63-34v9" color={palette.yellowDark} width={2} />
      <Path d="M-29-44l2-10h23l3 10z" fill={palette.yellow} />
      <Path d="M-24-50h8v14h-9zM-13-50h6l3 14h-9z" fill={palette.steelDeep} />
      <Rect x={-30} y={-56} width={29} height={4} rx={2} fill={palette.yellowLight} />
      <Beacon x={-22} y={-56} color={palette.orange} />
      {/* Front frame, boom and bucket */}
      <Path d="M2-14v-32h10l22 22v10z" fill={palette.yellowDark} />
      <Stroke d="M10-46l26-3 8 12" color={palette.steelLight} width={2.5} />
      <Stroke d="M9-41l19 2 18 17" color={palette.yellow} width={7} />
      <RockPile transform="translate(58 -32) scale(0.58 0.7) rotate(18)" />
      <Path d="M42-42l34 16-3 5-19 14q-18-2-12-35z" fill={palette.steel} />
      <Path d="M41-20l35-6-3 5-19 14q-10-1-13-13z" fill={palette.steelDark} />
      <Wheel x={-40} radius={16} />
      <Wheel x={21} radius={16} />
    </G>
  );
}
