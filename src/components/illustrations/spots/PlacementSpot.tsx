import { Circle, Ellipse, G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from '../parts/Stroke';
import { Worker } from '../parts/Worker';

export function PlacementSpot() {
  return (
    <G>
      <Rect x={-10} y={-54} width={74} height={100} rx={9} fill={palette.greenDark} />
      <Rect x={-4} y={-46} width={62} height={86} rx={5} fill={palette.white} />
      <Rect x={11} y={-60} width={32} height={14} rx={5} fill={palette.yellow} />
      <Stroke d="M5-27l4 4 7-9M5-4l4 4 7-9" color={palette.green} width={3.5} />
      <Circle cx={10} cy={20} r={5} fill={palette.steelLight} />
      <Stroke d="M25-27h24M25-4h24M25 20h16" color={palette.steelLight} width={4.5} />
      <Ellipse cx={-38} cy={60} rx={24} ry={4} fill={palette.greenDeep} opacity={0.18} />
      <Worker transform="translate(-40 60) scale(1.6)" pose="pointing" />
    </G>
  );
}
