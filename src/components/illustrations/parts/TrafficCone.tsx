import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';

export function TrafficCone({ x }: { x: number }) {
  return (
    <G transform={`translate(${x} 2)`}>
      <Path d="M-1.5-18h3L6-2H-6z" fill={palette.orange} />
      <Path d="M-3-12.5h6L4.3-8h-8.6z" fill={palette.white} />
      <Rect x={-8} y={-2.5} width={16} height={2.5} rx={1} fill={palette.orangeDark} />
    </G>
  );
}
