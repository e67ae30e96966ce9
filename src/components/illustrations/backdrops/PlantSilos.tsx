import { G, Path } from 'react-native-svg';

import { palette, plantPalettes } from '../palette';
import { Cloud } from '../parts/Cloud';
import { Ground } from '../parts/Ground';
import { Sky } from '../parts/Sky';
import { Stroke } from '../parts/Stroke';

const colors = plantPalettes.day;

export function PlantSilos() {
  return (
    <G>
      <Sky colors={colors} />
      <Cloud transform="translate(-52 -94) scale(0.6 0.45)" color={palette.white} />
      <Path
        d="M-224-44h40v-18h40v24h90v-20l26-12v12l26-12v12l26-12v34h140v-26h36v18h24V0h-448z"
        fill={colors.far}
      />
      {/* Silos and gallery */}
      <Path
        d="M74-10v-60l14-9 14 9v60zM106-10v-60l14-9 14 9v60zM138-10v-60l14-9 14 9v60zM82-86h76v7H82z"
        fill={colors.near}
      />
      <Stroke d="M75-58h90M75-42h90M75-26h90" color={colors.light} opacity={0.5} width={1.2} />
      {/* Transfer tower */}
      <Path d="M-124-10v-70l18-10 18 10v70zM-224-34l100-42v8l-100 42z" fill={colors.near} />
      <Stroke d="M-196-40v30l30-42v42l26-54v54" color={colors.near} width={2} />
      <Path
        d="M-117-74h8v7h-8zM-103-74h8v7h-8zM-117-58h8v7h-8zM-103-58h8v7h-8z"
        fill={colors.light}
      />
      <Ground color={colors.ground} />
    </G>
  );
}
