import { G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from './Stroke';

export function MoonAndStars() {
  return (
    <G>
      <Stroke
        d="M-190-104h.1M-150-98h.1M-118-110h.1M-84-96h.1M-62-108h.1M-28-99h.1M8-112h.1M32-101h.1M98-108h.1M122-97h.1M176-105h.1"
        color={palette.white}
        opacity={0.8}
        width={1.4}
      />
      <Path d="M64-106a10 10 0 1 0 11 14 9 9 0 0 1-11-14z" fill={palette.yellowPale} />
    </G>
  );
}
