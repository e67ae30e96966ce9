import { Ellipse, G, Path } from 'react-native-svg';

import { palette, plantPalettes } from '../palette';
import { Ground } from '../parts/Ground';
import { MoonAndStars } from '../parts/MoonAndStars';
import { Sky } from '../parts/Sky';
import { Stroke } from '../parts/Stroke';

const colors = plantPalettes.night;

export function PlantNight() {
  return (
    <G>
      <Sky colors={colors} />
      <MoonAndStars />
      <Path
        d="M-224-52h50v14h104v-24h40v-12h30v30h56v-14h40v20h90v-32h38V0h-448z"
        fill={colors.far}
      />
      {/* Headframe */}
      <Stroke
        d="M-118-10l5-72h18l5 72M-113-80l-44 70M-114-64h20l-22 22h24l-26 26M-113-89a9 9 0 1 0 18 0 9 9 0 1 0-18 0"
        color={colors.near}
        width={3}
      />
      {/* Leach tanks */}
      <Path d="M82-10v-48h36v48zM122-10v-48h36v48zM162-10v-48h36v48z" fill={colors.near} />
      <Stroke
        d="M82-58v-8h116v8M100-58v-16M140-58v-16M180-58v-16"
        color={colors.near}
        width={1.5}
      />
      <Stroke
        d="M100-75h.1M140-75h.1M180-75h.1M-104-89h.1M-210-42h3M-198-42h3M-186-42h3M-62-54h3M-50-54h3"
        color={colors.light}
        width={3}
      />
      <Ground color={colors.ground} />
      <Ellipse cy={1} rx={104} ry={10} fill={palette.yellowPale} opacity={0.1} />
    </G>
  );
}
