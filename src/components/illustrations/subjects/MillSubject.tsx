import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Motor } from '../parts/Motor';
import { Stroke } from '../parts/Stroke';

export function MillSubject() {
  return (
    <G>
      {/* Piers, trunnions and feed chute */}
      <Path d="M-62 0l4-38h14l4 38zM38 0l4-38h14l4 38z" fill={palette.steel} />
      <Rect x={-64} y={-54} width={124} height={18} rx={3} fill={palette.steelDark} />
      <Path d="M-76-78h22l-4 14v22h-8l-6-22z" fill={palette.yellow} />
      {/* Shell and liner bolts */}
      <Path d="M-50-58l12-20h72l12 20v26L34-12h-72l-12-20z" fill={palette.blueDark} />
      <Rect x={-38} y={-78} width={72} height={66} fill={palette.blue} />
      <Rect x={-38} y={-72} width={72} height={10} fill={palette.blueLight} opacity={0.55} />
      <Rect x={-38} y={-25} width={72} height={13} fill={palette.blueDark} opacity={0.5} />
      {[-67, -53, -38, -23].map((y) => (
        <Stroke
          key={y}
          d={`M-30 ${y}h.1m12 0h.1m12 0h.1m12 0h.1`}
          color={palette.bluePale}
          width={3}
        />
      ))}
      {/* Girth gear */}
      <Rect x={18} y={-85} width={13} height={80} rx={3} fill={palette.yellow} />
      <Stroke
        d="M20-79h9M20-72h9M20-64h9M20-55h9M20-45h9M20-35h9M20-26h9M20-18h9M20-11h9"
        color={palette.yellowDark}
        width={1.8}
      />
      <Stroke d="M32-11h16" color={palette.steelLight} width={3} />
      <Motor transform="translate(60 -11) scale(-0.75 0.75)" />
    </G>
  );
}
