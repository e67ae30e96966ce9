import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Beacon } from '../parts/Beacon';
import { Cloud } from '../parts/Cloud';
import { Stroke } from '../parts/Stroke';
import { WarningSign } from '../parts/WarningSign';
import { Worker } from '../parts/Worker';

export function WindsockSubject() {
  return (
    <G>
      <Cloud transform="translate(42 0) scale(1.2 1.4)" color={palette.gas} opacity={0.6} />
      {/* Windsock */}
      <Stroke d="M-16-1v-93" color={palette.steelDark} width={3.5} />
      <Stroke d="M-6-96l-10 10 10 11" color={palette.steelDark} width={1.2} />
      <Path d="M-6-97l60 13v10l-60-1z" fill={palette.orange} />
      <Path d="M6-94.4l12 2.6v17.2l-12-.2zM30-89.2l12 2.6v12.4l-12-.2z" fill={palette.white} />
      {/* Gas alarm */}
      <Stroke d="M36-1v-18" color={palette.steelDark} width={4} />
      <Rect x={20} y={-44} width={32} height={28} rx={4} fill={palette.charcoal} />
      <WarningSign transform="translate(36 -29.5) scale(0.75)" />
      <G transform="translate(36 -44) scale(1.8)">
        <Beacon x={0} y={0} color={palette.red} />
      </G>
      <Worker transform="translate(-52 0) scale(1.15)" pose="radio" />
    </G>
  );
}
