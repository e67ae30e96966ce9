import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { FirstAidSign } from '../parts/FirstAidSign';
import { Stroke } from '../parts/Stroke';
import { Worker } from '../parts/Worker';

export function LadderSubject() {
  return (
    <G>
      {/* Haul truck from the front: tires, canopy, cab, deck and radiator */}
      <Rect x={-72} y={-38} width={22} height={38} rx={6} fill={palette.black} />
      <Rect x={6} y={-38} width={22} height={38} rx={6} fill={palette.black} />
      <Rect x={-52} y={-44} width={60} height={30} fill={palette.charcoal} />
      <Path d="M-68-86h92l-8 34h-76z" fill={palette.yellowDark} />
      <Path d="M-75-95H31l-4 9h-98z" fill={palette.yellowLight} />
      <Rect x={-66} y={-80} width={30} height={28} rx={3} fill={palette.yellow} />
      <Rect x={-62} y={-76} width={22} height={14} rx={2} fill={palette.bluePale} />
      <Path d="M-73-54H29v10H-2v28h-40v-28h-31z" fill={palette.yellow} />
      <Rect x={-37} y={-46} width={30} height={23} rx={2} fill={palette.charcoal} />
      <Stroke d="M-33-40h22M-33-34.5h22M-33-29h22" color={palette.steelDark} width={1.6} />
      <Stroke d="M-64-49h.1M-56-49h.1" color={palette.white} width={5} />
      {/* Access ladder */}
      <Stroke
        d="M8-5v-68M23-5v-68M8-11h15M8-21h15M8-31h15M8-41h15M8-51h15M8-73h-36v18M8-64h-36"
        color={palette.white}
        width={2.4}
      />
      <Worker transform="translate(60 0) scale(-1 1)" pose="radio" skinColor={palette.skinLight} />
      <FirstAidSign transform="translate(39 -6) scale(0.75)" />
    </G>
  );
}
