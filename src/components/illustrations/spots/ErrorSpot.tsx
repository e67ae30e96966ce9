import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from '../parts/Stroke';
import { WarningSign } from '../parts/WarningSign';

export function ErrorSpot() {
  return (
    <G>
      <Ellipse cy={51} rx={56} ry={4} fill={palette.greenDeep} opacity={0.18} />
      {/* Barricade */}
      <Stroke d="M-34 0l-6 49M34 0l6 49M-38 34h76" color={palette.steel} width={5} />
      <Rect x={-54} y={-2} width={108} height={24} rx={4} fill={palette.yellowPale} />
      <Path
        d="M-36-2h14l-14 24h-14zM-8-2H6L-8 22h-14zM20-2h14L20 22H6zM48-2h2q4 0 4 4v10l-6 10H34z"
        fill={palette.orange}
      />
      <WarningSign transform="translate(0 -30) scale(2)" />
    </G>
  );
}
