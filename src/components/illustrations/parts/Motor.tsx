import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from './Stroke';

/** 36 units wide. The origin is on the shaft axis. */
export function Motor({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M-6-16H6v5H-6zM-11 10h22l3 5h-28z" fill={palette.blueDark} />
      <Rect x={-18} y={-12} width={36} height={24} rx={5} fill={palette.blue} />
      <Stroke d="M-9-6h21M-9 0h21M-9 6h21" color={palette.blueLight} width={1.5} />
      <Path d="M-13-12v24a5 5 0 0 1-5-5V-7a5 5 0 0 1 5-5z" fill={palette.blueDark} />
    </G>
  );
}
