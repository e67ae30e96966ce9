import { Ellipse, G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from '../parts/Stroke';
import { Worker } from '../parts/Worker';

export function TailingsDamSubject() {
  return (
    <G>
      {/* Tailings and pond in cross-section */}
      <Path d="M-224 0v-52H10V0z" fill={palette.rockLight} />
      <Path d="M-224 0v-18q24-5 47 0t47 0 47 0 47 0 46 0V0z" fill={palette.rock} />
      <Path d="M-224-58H6v16q-120 10-230-2z" fill={palette.blueLight} />
      <Stroke
        d="M-190-52h22M-146-47h16M-110-51h20M-68-52h14M-44-48h16M-26-53h10"
        color={palette.white}
        opacity={0.8}
        width={1.5}
      />
      {/* Embankment raises */}
      <Path d="M-34 0L-4-66h22l10 20h9l11 22h10L72 0z" fill={palette.sand} />
      <Path d="M-13-46h50l11 22h-71z" fill={palette.yellowDark} opacity={0.35} />
      <Path d="M8-66h10l10 20h9l11 22h10L72 0H34z" fill={palette.rockDark} opacity={0.3} />
      {/* Seepage */}
      <Stroke d="M40-22q8 4 8 10t10 11" color={palette.blue} width={2.5} />
      <Ellipse cx={60} cy={1} rx={16} ry={3} fill={palette.blueLight} />
      <Worker transform="translate(7 -66) scale(0.48)" pose="clipboard" />
    </G>
  );
}
