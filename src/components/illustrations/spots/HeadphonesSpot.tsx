import { G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from '../parts/Stroke';

export function HeadphonesSpot() {
  return (
    <G>
      <Stroke d="M-46 10V-4a46 46 0 0 1 92 0v14" color={palette.greenDark} width={9} />
      <Stroke d="M-26-42a46 46 0 0 1 52 0" color={palette.green} width={12} />
      <Rect x={-58} y={2} width={20} height={38} rx={9} fill={palette.yellow} />
      <Rect x={38} y={2} width={20} height={38} rx={9} fill={palette.yellow} />
      <Rect x={-45} y={-4} width={16} height={50} rx={8} fill={palette.greenDark} />
      <Rect x={29} y={-4} width={16} height={50} rx={8} fill={palette.greenDark} />
      <Stroke d="M-18 17v6M-9 9v22M0 0v40M9 11v18M18 17v6" color={palette.blue} width={4.5} />
    </G>
  );
}
