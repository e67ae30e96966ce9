import { G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from './Stroke';

export function Ground({ color }: { color: string }) {
  return (
    <G>
      <Rect x={-224} y={-10} width={448} height={30} fill={color} />
      <Rect x={-224} y={-10} width={448} height={1.5} fill={palette.white} opacity={0.1} />
      <Stroke
        d="M-206 3h20M-160-2h9M-124 7h22M-96-3h7M-58 13h16M14 12h24M88 6h14M112-2h10M156 4h24M200-2h8"
        color={palette.white}
        opacity={0.14}
        width={1.4}
      />
    </G>
  );
}
