import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Boulder } from '../parts/Boulder';
import { Motor } from '../parts/Motor';
import { RockPile } from '../parts/RockPile';
import { Stroke } from '../parts/Stroke';

export function CrusherSubject() {
  return (
    <G>
      <Stroke d="M-36-30V-2M30-30V-2M-36-4l14-20M30-4L16-24" color={palette.steel} width={4} />
      <RockPile transform="translate(-4 -78) scale(1.15 0.75)" />
      {/* Hopper and jaws */}
      <Path d="M-50-82h92L26-60h-60z" fill={palette.yellow} />
      <Rect x={-53} y={-84} width={98} height={5} rx={2} fill={palette.yellowLight} />
      <Rect x={-40} y={-61} width={74} height={38} rx={4} fill={palette.blue} />
      <Path d="M-29-61h42L-3-23h-10z" fill={palette.black} />
      <Path
        d="M-31-61h7l5 6-2 3 6 5-2 4 5 5-1 4 3 11h-7zM15-61H8l-5 6 2 3-6 5 2 4-5 5 1 4-3 11h7z"
        fill={palette.steelLight}
      />
      <Boulder transform="translate(-8 -54) scale(0.85)" />
      {/* Flywheel and drive belt */}
      <Motor transform="translate(60 -11) scale(0.72)" />
      <Stroke d="M49-52l18 38M24-28l30 22" color={palette.black} width={2} />
      <Circle cx={34} cy={-42} r={19} fill={palette.red} />
      <Circle cx={34} cy={-42} r={13} fill={palette.redDark} />
      <Stroke d="M21-42h26M34-55v26" color={palette.red} width={3.5} />
      <Circle cx={34} cy={-42} r={4} fill={palette.steelPale} />
      <RockPile transform="translate(-8 0) scale(0.7 0.5)" />
      <Boulder transform="translate(-60 -9) scale(1.1)" />
    </G>
  );
}
