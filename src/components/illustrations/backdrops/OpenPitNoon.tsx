import { G, Path } from 'react-native-svg';

import { openPitPalettes, palette } from '../palette';
import { Cloud } from '../parts/Cloud';
import { PitBenches } from '../parts/PitBenches';
import { Sky } from '../parts/Sky';
import { Stroke } from '../parts/Stroke';

const colors = openPitPalettes.noon;

export function OpenPitNoon() {
  return (
    <G>
      <Sky colors={colors} />
      <Path
        d="M-110-60l48-32 24 14 30-16 44 30 40-20 50 24v20h-236z"
        fill={palette.blueLight}
        opacity={0.4}
      />
      <Cloud transform="translate(64 -92) scale(0.65 0.5)" color={palette.white} />
      <Cloud transform="translate(-110 -94) scale(0.5 0.4)" color={palette.white} />
      <PitBenches colors={colors} />
      {/* Blasthole drill */}
      <Path d="M136-58v-8h12v-24h3v27h3v5z" fill={colors.ground} />
      <Stroke d="M140-66l9-16" color={colors.ground} width={1} />
    </G>
  );
}
