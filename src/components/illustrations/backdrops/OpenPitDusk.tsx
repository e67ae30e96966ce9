import { Circle, G } from 'react-native-svg';

import { openPitPalettes, palette } from '../palette';
import { PitBenches } from '../parts/PitBenches';
import { Sky } from '../parts/Sky';
import { Stroke } from '../parts/Stroke';

const colors = openPitPalettes.dusk;

export function OpenPitDusk() {
  return (
    <G>
      <Sky colors={colors} />
      <Circle cx={-62} cy={-76} r={22} fill={palette.yellowPale} opacity={0.9} />
      <Stroke
        d="M-116-95h44M-92-102h34M48-96h52M82-103h40M150-100h30"
        color={colors.haze}
        width={4}
      />
      <PitBenches colors={colors} />
    </G>
  );
}
