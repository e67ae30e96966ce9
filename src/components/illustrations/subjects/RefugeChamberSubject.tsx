import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Beacon } from '../parts/Beacon';
import { FirstAidSign } from '../parts/FirstAidSign';
import { Stroke } from '../parts/Stroke';

export function RefugeChamberSubject() {
  return (
    <G>
      <Path d="M-58-7h20v7h-20zM38-7h20v7H38z" fill={palette.charcoal} />
      <Rect x={-66} y={-70} width={132} height={65} rx={12} fill={palette.steelPale} />
      <Path d="M-66-58a12 12 0 0 1 12-12H54a12 12 0 0 1 12 12z" fill={palette.white} />
      <Rect x={-66} y={-24} width={132} height={8} fill={palette.green} />
      <FirstAidSign transform="translate(-40 -42) scale(1.2)" />
      <Circle cx={-7} cy={-42} r={9} fill={palette.steel} />
      <Circle cx={-7} cy={-42} r={6.5} fill={palette.blueLight} />
      {/* Door */}
      <Rect x={14} y={-63} width={38} height={56} rx={9} fill={palette.greenDeep} />
      <Rect x={17} y={-60} width={32} height={50} rx={7} fill={palette.green} />
      <Circle cx={33} cy={-46} r={8} fill={palette.white} />
      <Circle cx={33} cy={-46} r={5.5} fill={palette.yellowLight} />
      <Stroke d="M23-30h9M23-22h9" color={palette.white} width={2.5} />
      <Beacon x={33} y={-70} color={palette.green} />
      <Rect x={-52} y={-78} width={28} height={8} rx={2} fill={palette.steel} />
      <Stroke d="M-47-74h18" color={palette.steelDeep} width={1.5} />
    </G>
  );
}
