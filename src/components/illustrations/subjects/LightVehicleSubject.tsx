import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Beacon } from '../parts/Beacon';
import { Stroke } from '../parts/Stroke';
import { Wheel } from '../parts/Wheel';

export function LightVehicleSubject() {
  return (
    <G>
      {/* Whip flag */}
      <Stroke d="M-58-36q1-30-2-58" color={palette.steelLight} width={1.5} />
      <Path d="M-60-95l23 8-22 8z" fill={palette.orange} />
      {/* Body */}
      <Stroke d="M-38-37l10-19h8" color={palette.steelDark} width={3} />
      <Path d="M-64-38h42v-18q0-4 4-4h36q4 0 6 3l13 18 24 3q6 1 6 7v14H-64z" fill={palette.white} />
      <Path d="M-17-55H0v16h-17zM4-55h14l12 16H4z" fill={palette.steelDeep} />
      <Path d="M10-55h6L8-39H4v-4z" fill={palette.white} opacity={0.25} />
      <Rect x={-64} y={-31} width={131} height={5} fill={palette.yellowLight} />
      <Stroke d="M-22-38v21M2-37v20M6-34h5" color={palette.steelLight} width={1} />
      <Path
        d="M-67-19H70v7H-67zM-55-14a17 17 0 0 1 34 0zM24-14a17 17 0 0 1 34 0z"
        fill={palette.charcoal}
      />
      <Rect x={-64} y={-37} width={3} height={6} fill={palette.red} />
      <Stroke d="M70-15v-19l-3-3" color={palette.steel} width={2.5} />
      <Beacon x={2} y={-60} color={palette.orange} />
      <Wheel x={-38} radius={13.5} />
      <Wheel x={41} radius={13.5} />
    </G>
  );
}
