import { G } from 'react-native-svg';

import { palette } from '../palette';
import { Boulder } from '../parts/Boulder';
import { Cloud } from '../parts/Cloud';
import { RockPile } from '../parts/RockPile';
import { Stroke } from '../parts/Stroke';
import { WarningSign } from '../parts/WarningSign';

export function RockfallSubject() {
  return (
    <G>
      <Cloud transform="translate(20 0) scale(1.7 1.4)" color={palette.sand} opacity={0.35} />
      <RockPile transform="translate(22 0) scale(1.65 1.35)" />
      <Stroke
        d="M14-98v12M24-100v12M48-84v12M55-80v9M-8-78v10"
        color={palette.steelPale}
        opacity={0.7}
        width={1.6}
      />
      <Boulder transform="translate(19 -66) scale(1.7) rotate(12)" />
      <Boulder transform="translate(51 -56) scale(1) rotate(-20)" />
      <Boulder transform="translate(-8 -56) scale(0.75)" />
      <Boulder transform="translate(38 -90) scale(0.5)" />
      <Stroke d="M-52-1v-42" color={palette.steelLight} width={3} />
      <WarningSign transform="translate(-52 -52) scale(1.35)" />
    </G>
  );
}
