import { Circle, G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export function DownloadSpot() {
  return (
    <G>
      <Rect x={-32} y={-56} width={64} height={112} rx={13} fill={palette.steelDeep} />
      <Rect x={-27} y={-51} width={54} height={102} rx={9} fill={palette.white} />
      <Stroke d="M-6-45H6" color={palette.steelDeep} width={4} />
      <Circle cy={-6} r={21} fill={palette.green} />
      <Stroke d="M0-17V4M-9-4l9 9 9-9" color={palette.white} width={4.5} />
      <Stroke d="M-16 32h32" color={palette.steelPale} width={6} />
      <Stroke d="M-16 32H4" color={palette.yellow} width={6} />
      <Sparkle transform="translate(50 -28) scale(1.2)" />
      <Sparkle transform="translate(-50 20) scale(0.9)" color={palette.green} />
    </G>
  );
}
