import { Circle, G } from 'react-native-svg';

import { palette } from '../palette';
import { Cloud } from '../parts/Cloud';
import { StatusBadge } from '../parts/StatusBadge';
import { Stroke } from '../parts/Stroke';

export function OfflineSpot() {
  return (
    <G>
      <Cloud transform="translate(-34 26) scale(0.75)" color={palette.steelLight} opacity={0.6} />
      {/* Radio mast */}
      <Stroke d="M-7 0l20 24-32 26M7 0l-20 24 32 26" color={palette.greenDark} width={3} />
      <Stroke d="M-20 52L0-28l20 80M-30 52h60" color={palette.green} width={5} />
      <Circle cy={-30} r={9} fill={palette.yellow} />
      <Stroke d="M-17-42q-8 12 0 24M17-42q8 12 0 24" color={palette.steel} width={4.5} />
      <Stroke
        d="M-30-50q-14 20 0 40M30-50q14 20 0 40"
        color={palette.steel}
        opacity={0.5}
        width={4.5}
      />
      <StatusBadge symbol="cross" transform="translate(38 28)" />
    </G>
  );
}
