import { G, Path } from 'react-native-svg';

import { palette, undergroundPalettes } from '../palette';
import { CeilingLamp } from '../parts/CeilingLamp';
import { Stroke } from '../parts/Stroke';
import { Tunnel } from '../parts/Tunnel';

export function UndergroundDucted() {
  return (
    <G>
      <Tunnel colors={undergroundPalettes.slate} />
      <CeilingLamp x={-98} y={-84} />
      {/* Ventilation duct */}
      <Stroke d="M76-88v-14M112-95v-16M156-104v-14" color={palette.steelDark} width={1} />
      <Path d="M48-83l176-36v30L49-75z" fill={palette.yellowDark} />
      <Path d="M48-83l176-36v10L48-80z" fill={palette.yellow} opacity={0.6} />
      <Stroke
        d="M62-85v8M78-88v10M96-92v13M118-96v15M146-102v19M182-109v23"
        color={palette.black}
        opacity={0.25}
        width={1.2}
      />
    </G>
  );
}
