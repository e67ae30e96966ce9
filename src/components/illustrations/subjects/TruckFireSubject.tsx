import { G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Cloud } from '../parts/Cloud';
import { HaulTruck } from '../parts/HaulTruck';

export function TruckFireSubject() {
  return (
    <G>
      <Cloud transform="translate(14 -76) scale(0.95 0.8)" color={palette.steelDark} />
      <HaulTruck transform="translate(-8 0) scale(0.92)" />
      <Cloud transform="translate(44 -64) scale(0.8 0.9)" color={palette.steelDeep} />
      {/* Flames */}
      <Path
        d="M50-24c-20 0-24-20-15-34q1 7 6 8c-4-14 4-26 13-33-2 13 8 17 10 28q4-3 4-9c12 16 8 40-18 40z"
        fill={palette.red}
      />
      <Path
        d="M51-24c-14 0-17-12-13-21l6 4q-2-14 7-25c1 12 9 14 10 24l6-5c4 12-2 23-16 23z"
        fill={palette.orange}
      />
      <Path d="M51-24c-11 0-9-13 1-23 0 8 14 22-1 23z" fill={palette.yellowPale} />
    </G>
  );
}
