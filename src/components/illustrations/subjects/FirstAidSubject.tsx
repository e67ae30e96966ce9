import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { FirstAidSign } from '../parts/FirstAidSign';
import { Stroke } from '../parts/Stroke';
import { Worker } from '../parts/Worker';

export function FirstAidSubject() {
  return (
    <G>
      <Worker
        transform="translate(-52 0) scale(1.15)"
        pose="radio"
        shirtColor={palette.green}
        skinColor={palette.skinDark}
      />
      {/* Stretcher and patient */}
      <Stroke d="M-8-24L48-5M48-24L-8-5" color={palette.steelLight} width={2.5} />
      <Stroke d="M-8-4h.1M48-4h.1" color={palette.black} width={8} />
      <Rect x={-24} y={-33} width={20} height={7} rx={3.5} fill={palette.white} />
      <Circle cx={-14} cy={-37} r={7} fill={palette.rockDark} />
      <Circle cx={-12} cy={-38} r={6} fill={palette.skinLight} />
      <Path d="M-5-27v-11q0-5 7-5l28 4 24 1 4-5q6-1 6 5v11z" fill={palette.blueLight} />
      <Stroke d="M14-40v12M42-37v9" color={palette.blueDark} width={2.5} />
      <Stroke d="M-26-25h94" color={palette.orange} width={5} />
      {/* Sign */}
      <Rect x={3} y={-91} width={42} height={36} rx={7} fill={palette.white} />
      <FirstAidSign transform="translate(24 -73) scale(1.55)" />
    </G>
  );
}
