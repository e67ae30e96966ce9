import { Circle, G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Cloud } from '../parts/Cloud';
import { Stroke } from '../parts/Stroke';
import { Worker } from '../parts/Worker';

export function GasMonitorSubject() {
  return (
    <G>
      <Cloud transform="translate(34 0) scale(1.3 1.1)" color={palette.gas} opacity={0.35} />
      <Cloud transform="translate(-14 0) scale(-1 0.7)" color={palette.gas} opacity={0.25} />
      <Worker transform="translate(-50 0) scale(1.15)" pose="pointing" />
      {/* Monitor */}
      <Rect x={2} y={-84} width={48} height={72} rx={12} fill={palette.orange} />
      <Rect x={7} y={-78} width={38} height={60} rx={8} fill={palette.charcoal} />
      <Rect x={16} y={-89} width={20} height={7} rx={3} fill={palette.red} />
      <Rect x={11} y={-72} width={30} height={24} rx={3} fill={palette.gas} />
      <Stroke d="M15-53l7-3 5 2 9-12M31-66h5v5" color={palette.charcoal} width={2.2} />
      <Stroke d="M17-38h.1M35-38h.1" color={palette.steel} width={8} />
      <Circle cx={26} cy={-27} r={4.5} fill={palette.blueLight} />
      {/* Alarm */}
      <Stroke
        d="M56-82q5 6 4 14M63-88q8 10 6 22M-4-82q-5 6-4 14M-11-88q-7 9-6 19"
        color={palette.redLight}
        width={2.5}
      />
    </G>
  );
}
