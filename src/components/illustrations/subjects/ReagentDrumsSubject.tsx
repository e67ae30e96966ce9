import { Ellipse, G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Drum } from '../parts/Drum';
import { Stroke } from '../parts/Stroke';

export function ReagentDrumsSubject() {
  return (
    <G>
      <Path d="M-68-6h80v6H2v-2h-24v2h-12v-2h-24v2h-10z" fill={palette.yellowDark} />
      <Drum transform="translate(-47 -6)" color={palette.blue} />
      <Drum transform="translate(-10 -6)" color={palette.green} />
      <Drum transform="translate(-28 -50)" color={palette.yellow} />
      {/* Leaking drum */}
      <Ellipse cx={52} cy={2} rx={25} ry={4.5} fill={palette.gas} opacity={0.9} />
      <Drum transform="translate(18 -17) rotate(90)" color={palette.blue} />
      <Stroke d="M64-10q5 2 5 11" color={palette.gas} width={3.5} />
      <Stroke
        d="M58-42q-5-6 0-12t0-12M70-34q-5-6 0-12t0-12"
        color={palette.gas}
        opacity={0.7}
        width={2}
      />
    </G>
  );
}
