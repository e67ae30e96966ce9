import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from '../parts/Stroke';
import { Worker } from '../parts/Worker';

export function NoProgressSpot() {
  return (
    <G>
      <Rect x={-48} y={20} width={28} height={26} rx={5} fill={palette.greenLight} />
      <Rect x={-14} width={28} height={46} rx={5} fill={palette.green} />
      <Rect x={20} y={-22} width={28} height={68} rx={5} fill={palette.greenDark} />
      <Stroke d="M33-23v-38M-54 47H54" color={palette.steel} width={3} />
      <Path d="M34-62l26 9-26 10z" fill={palette.yellow} />
      <Worker
        transform="translate(-35 20) scale(0.95)"
        pose="pointing"
        skinColor={palette.skinDark}
      />
    </G>
  );
}
