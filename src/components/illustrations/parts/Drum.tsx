import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from './Stroke';

/** 34 by 44 units. The origin is the center of the base. */
export function Drum({ transform, color }: { transform: string; color: string }) {
  return (
    <G transform={transform}>
      <Rect x={-16} y={-44} width={32} height={44} rx={2} fill={color} />
      <Rect x={8} y={-44} width={8} height={44} fill={palette.black} opacity={0.15} />
      <Stroke d="M-17-43h34M-17-1h34" color={color} width={2.5} />
      <Stroke d="M-16-34h32M-16-10h32" color={palette.black} opacity={0.25} width={1.5} />
      {/* Hazard diamond */}
      <Path d="M0-32l10 10L0-12l-10-10z" fill={palette.red} />
      <Path d="M0-29l7 7-7 7-7-7z" fill={palette.white} />
      <Stroke d="M0-25.5v3.5M0-19v.1" color={palette.black} width={1.6} />
    </G>
  );
}
