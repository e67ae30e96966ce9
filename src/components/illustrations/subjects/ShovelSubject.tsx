import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Handrail } from '../parts/Handrail';
import { RockPile } from '../parts/RockPile';
import { Stroke } from '../parts/Stroke';

export function ShovelSubject() {
  return (
    <G>
      {/* Tracks */}
      <Rect x={-48} y={-25} width={40} height={10} fill={palette.charcoal} />
      <Rect x={-68} y={-18} width={78} height={18} rx={9} fill={palette.black} />
      <Stroke d="M-59-9h.1M1-9h.1" color={palette.steelDark} width={9} />
      <Stroke d="M-46-7h.1M-35-7h.1M-23-7h.1M-12-7h.1" color={palette.steelDark} width={5} />
      {/* Boom, stick and cylinders */}
      <Stroke d="M0-32l14-36M16-86l32-8" color={palette.steelLight} width={3} />
      <Path d="M-20-40L4-80q4-6 11-6l34 2v9l-30 5L-4-32z" fill={palette.yellow} />
      <Path d="M43-95l8-2 19 52-8 4-20-36z" fill={palette.yellowDark} />
      <Circle cx={47} cy={-80} r={2.2} fill={palette.charcoal} />
      {/* House and cab */}
      <Rect x={-72} y={-52} width={68} height={29} rx={3} fill={palette.yellow} />
      <Path d="M-72-30h68v7h-68z" fill={palette.yellowDark} />
      <Stroke d="M-65-46v10M-59-46v10M-53-46v10" color={palette.yellowDark} width={2} />
      <Handrail x={-69} y={-52} panelCount={2} />
      <Path d="M-38-70h22l7 16v12h-29z" fill={palette.yellowLight} />
      <Path d="M-33-66h14l5 12v3h-19z" fill={palette.steelDeep} />
      <RockPile transform="translate(48 0) scale(0.9 0.65)" />
      {/* Bucket */}
      <Path d="M60-49c16 0 19 22 5 28l-25-2-6-4 9-1z" fill={palette.steel} />
      <Path d="M73-33q-1 9-8 12l-25-2-6-4 26 1q9 0 13-7z" fill={palette.steelDark} />
    </G>
  );
}
