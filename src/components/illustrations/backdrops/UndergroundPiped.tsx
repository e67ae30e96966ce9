import { G, Path } from 'react-native-svg';

import { palette, undergroundPalettes } from '../palette';
import { CeilingLamp } from '../parts/CeilingLamp';
import { Stroke } from '../parts/Stroke';
import { Tunnel } from '../parts/Tunnel';

export function UndergroundPiped() {
  return (
    <G>
      <Tunnel colors={undergroundPalettes.teal} />
      {/* Air and water pipes */}
      <Path d="M-224-88L-78-58v2l-146-25z" fill={palette.blueLight} opacity={0.55} />
      <Path d="M-224-72L-81-51v2l-143-16z" fill={palette.steel} opacity={0.6} />
      <Stroke
        d="M-190-83v23M-146-73v19M-108-65v14"
        color={palette.steelLight}
        opacity={0.6}
        width={2}
      />
      {/* Power cable */}
      <Stroke
        d="M74-62q14 6 26-8 20 10 38-10 24 12 46-10 22 12 44-6"
        color={palette.orange}
        opacity={0.75}
        width={1.5}
      />
      <CeilingLamp x={-58} y={-100} />
      <CeilingLamp x={58} y={-100} />
    </G>
  );
}
