import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Beacon } from '../parts/Beacon';
import { Cloud } from '../parts/Cloud';
import { Stroke } from '../parts/Stroke';
import { TrafficCone } from '../parts/TrafficCone';

export function BarricadeSubject() {
  return (
    <G>
      <Cloud transform="translate(0 -8) scale(2.4 3)" color={palette.sand} opacity={0.25} />
      {/* Trestles and striped board */}
      <Stroke
        d="M-52-1l8-46 8 46M36-1l8-46 8 46M-49-16h98"
        color={palette.steelLight}
        width={3.5}
      />
      <Rect x={-62} y={-52} width={124} height={18} rx={3} fill={palette.white} />
      <Path
        d="M-48-52h12l-10 18h-12zM-24-52h12l-10 18h-12zM0-52h12L2-34h-12zM24-52h12L26-34H14zM48-52h11L49-34H38z"
        fill={palette.red}
      />
      <Beacon x={-44} y={-52} color={palette.yellowLight} />
      <Beacon x={44} y={-52} color={palette.yellowLight} />
      {/* No-entry sign */}
      <Circle cy={-72} r={21} fill={palette.white} />
      <Circle cy={-72} r={18.5} fill={palette.red} />
      <Rect x={-12} y={-75.5} width={24} height={7} rx={1.5} fill={palette.white} />
      <TrafficCone x={-66} />
      <TrafficCone x={66} />
    </G>
  );
}
