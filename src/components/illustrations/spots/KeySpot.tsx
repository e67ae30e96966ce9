import { Circle, G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export function KeySpot() {
  return (
    <G>
      <G transform="translate(0 -22) rotate(-14)">
        <Stroke d="M26 2v14M42 2v10" color={palette.yellowDark} width={9} />
        <Stroke d="M-10 0h54" color={palette.yellow} width={11} />
        <Circle cx={-28} r={16} fill="none" stroke={palette.yellow} strokeWidth={12} />
      </G>
      {/* Password field */}
      <Rect x={-52} y={17} width={104} height={32} rx={10} fill={palette.steelLight} />
      <Rect x={-52} y={14} width={104} height={32} rx={10} fill={palette.white} />
      <Stroke
        d="M-34 30h.1M-17 30h.1M0 30h.1M17 30h.1M34 30h.1"
        color={palette.greenDark}
        width={10}
      />
      <Sparkle transform="translate(56 -50) scale(1.2)" />
    </G>
  );
}
