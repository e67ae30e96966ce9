import { G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from './Stroke';

/** A triangle 30 units wide, centered on the origin. */
export function WarningSign({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path
        d="M-2.6-13a3 3 0 0 1 5.2 0l12 21a3 3 0 0 1-2.6 4.5h-24A3 3 0 0 1-14.6 8z"
        fill={palette.yellowLight}
      />
      <Stroke d="M0-5.5V2M0 7.5v.1" color={palette.black} width={2.8} />
    </G>
  );
}
