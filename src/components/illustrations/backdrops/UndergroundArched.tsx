import { G } from 'react-native-svg';

import { palette, undergroundPalettes } from '../palette';
import { Stroke } from '../parts/Stroke';
import { Tunnel } from '../parts/Tunnel';

export function UndergroundArched() {
  return (
    <G>
      <Tunnel colors={undergroundPalettes.indigo} />
      {/* Steel sets and spacers */}
      <Stroke
        d="M-172-12v-40q0-66 100-66H72q100 0 100 66v40"
        color={palette.steel}
        opacity={0.45}
        width={5}
      />
      <Stroke
        d="M-122-11v-33q0-58 84-58h76q84 0 84 58v33"
        color={palette.steel}
        opacity={0.35}
        width={3.5}
      />
      <Stroke
        d="M-82-11v-25q0-49 62-49h40q62 0 62 49v25"
        color={palette.steel}
        opacity={0.25}
        width={2.5}
      />
      <Stroke
        d="M-224-60l142 20M224-60L82-40M-176-118l112 46M176-118L64-72"
        color={palette.steel}
        opacity={0.25}
        width={1.5}
      />
      {/* Reflectors */}
      <Stroke d="M-172-36v6M-122-31v4" color={palette.greenLight} width={3} />
      <Stroke d="M172-36v6M122-31v4" color={palette.redLight} width={3} />
    </G>
  );
}
