import { G, Rect } from 'react-native-svg';

import { palette, plantPalettes } from '../palette';
import { Ground } from '../parts/Ground';
import { Stroke } from '../parts/Stroke';

const colors = plantPalettes.indoor;
const BAY_POSITIONS = [-216, -144, -72, 0, 72, 144];

export function PlantIndoor() {
  return (
    <G>
      <Rect x={-224} y={-120} width={448} height={140} fill={colors.sky} />
      <Rect x={-224} y={-40} width={448} height={32} fill={colors.far} />
      {BAY_POSITIONS.map((x) => (
        <G key={x} transform={`translate(${x} 0)`}>
          <Rect x={14} y={-90} width={44} height={28} rx={2} fill={colors.haze} />
          <Stroke d="M29-90v28M43-90v28M14-76h44" color={colors.sky} width={1.5} />
          <Stroke d="M0-102v92" color={colors.far} width={5} />
          <Stroke d="M0-102l18-16 18 16 18-16 18 16" color={colors.near} width={1.5} />
        </G>
      ))}
      {/* Crane rail and process pipes */}
      <Stroke
        d="M-224-102h448M-224-50h116q8 0 8 8v32M224-50H122q-8 0-8 8v32M224-30h-82q-8 0-8 8v12"
        color={colors.near}
        width={4}
      />
      <Ground color={colors.ground} />
      <Stroke d="M-224 9h448" color={palette.yellowLight} opacity={0.6} width={1.5} />
    </G>
  );
}
