import { Circle, G } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from './Stroke';

export function CheckBadge({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Circle r={19} fill={palette.white} />
      <Circle r={16} fill={palette.green} />
      <Stroke d="M-7 0l5 5 9-10" color={palette.white} width={4} />
    </G>
  );
}
