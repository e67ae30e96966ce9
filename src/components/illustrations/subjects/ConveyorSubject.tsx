import { G } from 'react-native-svg';

import { palette } from '../palette';
import { Boulder } from '../parts/Boulder';
import { RockPile } from '../parts/RockPile';
import { Stroke } from '../parts/Stroke';

export function ConveyorSubject() {
  return (
    <G>
      <Stroke
        d="M-48-20V-1M-14-36V-1M22-54V-1M-48-2l34-32L22-2M-14-2l36-50"
        color={palette.steel}
        width={2.5}
      />
      <RockPile transform="translate(-44 -29) scale(0.42) rotate(-25)" />
      <RockPile transform="translate(-12 -44) scale(0.48) rotate(-25)" />
      <RockPile transform="translate(20 -59) scale(0.42) rotate(-25)" />
      {/* Belt, stringer and rollers */}
      <Stroke d="M-64-12L42-62" color={palette.black} width={15} />
      <Stroke d="M-64-12L42-62" color={palette.yellow} width={9} />
      <Stroke
        d="M-64-12h.1M-43-22h.1M-22-32h.1M0-42h.1M21-52h.1M42-62h.1"
        color={palette.charcoal}
        width={4.5}
      />
      {/* Pull cord */}
      <Stroke d="M-48-9q20-3 34-16 22-4 36-17" color={palette.red} width={1.3} />
      <Boulder transform="translate(56 -58) scale(0.45)" />
      <Boulder transform="translate(58 -42) scale(0.55) rotate(50)" />
      <RockPile transform="translate(53 0) scale(0.8 1.1)" />
    </G>
  );
}
