import { Circle, G, Path } from 'react-native-svg';

import { palette, plantPalettes } from '../palette';
import { Ground } from '../parts/Ground';
import { Sky } from '../parts/Sky';
import { Stroke } from '../parts/Stroke';

const colors = plantPalettes.sunset;

export function PlantStockpile() {
  return (
    <G>
      <Sky colors={colors} />
      <Circle cx={56} cy={-84} r={17} fill={palette.white} opacity={0.8} />
      <Path d="M-224-36h150v-14h44v12h50v-18h46v20h110v-30h30v22h18V0h-448z" fill={colors.far} />
      {/* Stacker and stockpile */}
      <Path d="M-164-10l52-56q4-4 8 0l54 56z" fill={colors.near} />
      <Path d="M-108-68q2 0 4 2l54 56h-42z" fill={colors.ground} opacity={0.2} />
      <Stroke d="M-224-44l112-42" color={colors.near} width={5} />
      <Stroke d="M-200-52v42l28-52v52M-108-80v2M-108-74v2" color={colors.near} width={2} />
      {/* Mill building */}
      <Path d="M82-10v-46l28-14 20 10v-38h8v42h10v-30h7v30h21v46z" fill={colors.near} />
      <Stroke d="M92-46h6M108-46h6M124-46h6M140-46h6M156-46h6" color={colors.light} width={4} />
      <Ground color={colors.ground} />
    </G>
  );
}
