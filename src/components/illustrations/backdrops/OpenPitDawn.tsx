import { Circle, G } from 'react-native-svg';

import { openPitPalettes, palette } from '../palette';
import { Cloud } from '../parts/Cloud';
import { PitBenches } from '../parts/PitBenches';
import { Sky } from '../parts/Sky';

const colors = openPitPalettes.dawn;

export function OpenPitDawn() {
  return (
    <G>
      <Sky colors={colors} />
      <Circle cx={62} cy={-78} r={28} fill={palette.yellowLight} opacity={0.3} />
      <Circle cx={62} cy={-78} r={19} fill={palette.yellowLight} />
      <Cloud transform="translate(-84 -90) scale(0.6 0.45)" color={palette.white} opacity={0.8} />
      <Cloud transform="translate(136 -94) scale(0.5 0.35)" color={palette.white} opacity={0.8} />
      <PitBenches colors={colors} />
    </G>
  );
}
