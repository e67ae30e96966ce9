import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from './Stroke';
import { Wheel } from './Wheel';

/** 136 units wide and facing right. The origin is on the ground between the axles. */
export function HaulTruck({ transform }: { transform?: string }) {
  return (
    <G transform={transform}>
      {/* Load */}
      <Path d="M-60-66l9-11 9-1 9-9 13 2 8-3 12 9 8 1 9 9z" fill={palette.rock} />
      <Path
        d="M-42-78l9-9 13 2-11 3-4 7zM-12-86l12 9-10-1zM-60-66l9-11 2 8z"
        fill={palette.rockLight}
      />
      {/* Chassis */}
      <Path d="M-50-42H58v25H-42z" fill={palette.charcoal} />
      <Rect x={-10} y={-31} width={24} height={16} rx={4} fill={palette.steelDark} />
      {/* Cab, deck and access stair */}
      <Path d="M26-66h22l4 19h14v25h-9l-6-17H24l-6 8v-16h8z" fill={palette.yellow} />
      <Path d="M31-62h14l3 13H31z" fill={palette.bluePale} />
      <Path d="M38-62h4l-7 13h-4z" fill={palette.white} opacity={0.7} />
      <Stroke
        d="M54-47v-10h11v10M54-52h11M59-45l9 26M65-45l7 22M61-39h6M63-33h6M65-27h6"
        color={palette.yellowPale}
        width={1.3}
      />
      <Rect x={56} y={-23} width={15} height={6} rx={2} fill={palette.yellowDark} />
      {/* Tray and canopy */}
      <Path d="M-69-68H13l7-8h42l3 5H27L12-38h-46l-33-17z" fill={palette.yellow} />
      <Path d="M-67-55l33 17h46l3-6h-48z" fill={palette.yellowDark} />
      <Stroke
        d="M-48-61l2 9M-33-61l2 14M-18-61l1 15M-3-61v15"
        color={palette.yellowDark}
        width={2.5}
      />
      <Path d="M-69-68H13l7-8h42l2 3H22l-7 9h-83z" fill={palette.yellowLight} />
      <Wheel x={-33} radius={20} />
      <Wheel x={37} radius={20} />
    </G>
  );
}
