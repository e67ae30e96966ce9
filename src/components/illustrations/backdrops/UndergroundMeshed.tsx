import { G, Path } from 'react-native-svg';

import { palette, undergroundPalettes } from '../palette';
import { Stroke } from '../parts/Stroke';
import { Tunnel } from '../parts/Tunnel';

const MESH_PATH = Array.from(
  { length: 47 },
  (_, index) => `M${index * 12 - 332}-120l110 110m0-110l-110 110`,
).join('');

export function UndergroundMeshed() {
  return (
    <G>
      <Tunnel colors={undergroundPalettes.ochre} />
      <Stroke d={MESH_PATH} color={undergroundPalettes.ochre.end} width={0.6} opacity={0.4} />
      {/* Rock bolt plates */}
      <Path
        d="M-152-40h5v5h-5zM-138-80h5v5h-5zM-106-50h5v5h-5zM-78-84h5v5h-5zM-34-110h5v5h-5zM30-110h5v5h-5zM72-84h5v5h-5zM102-50h5v5h-5zM132-80h5v5h-5zM148-40h5v5h-5z"
        fill={palette.rockLight}
        opacity={0.6}
      />
    </G>
  );
}
