import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Motor } from '../parts/Motor';
import { Stroke } from '../parts/Stroke';

export function PumpSubject() {
  return (
    <G>
      <Ellipse cx={44} cy={1} rx={32} ry={4.5} fill={palette.blueLight} opacity={0.85} />
      <Rect x={-70} y={-8} width={96} height={8} rx={2} fill={palette.steelDark} />
      <Stroke d="M-30-27h20" color={palette.steelLight} width={5} />
      <Motor transform="translate(-46 -27) scale(1.25)" />
      <Rect x={-25} y={-36} width={11} height={18} rx={2} fill={palette.yellow} />
      {/* Discharge pipe and valve */}
      <Stroke d="M12-34v-28q0-12 12-12h18q12 0 12 12v4" color={palette.steelLight} width={11} />
      <Stroke d="M4-54h16M46-54h16M33-81v14" color={palette.steelDark} width={3.5} />
      <Stroke d="M33-83v-6M25-90h16" color={palette.red} width={3} />
      {/* Volute */}
      <Path d="M-10-14h26l4 6h-34z" fill={palette.greenDark} />
      <Circle cx={3} cy={-29} r={20} fill={palette.green} />
      <Circle cx={3} cy={-29} r={12} fill={palette.greenDark} />
      <Circle cx={3} cy={-29} r={5} fill={palette.steelPale} />
      {/* Water */}
      <Path d="M49-52h10l4 52H45z" fill={palette.blueLight} />
      <Stroke
        d="M52-44v14M56-26v16M40-6l-4-5M68-6l4-5"
        color={palette.white}
        opacity={0.8}
        width={1.5}
      />
    </G>
  );
}
