import { G } from 'react-native-svg';

import { palette } from '../palette';
import { HaulTruck } from '../parts/HaulTruck';
import { Stroke } from '../parts/Stroke';

export function HaulTruckSubject() {
  return (
    <G>
      <Stroke d="M-75-28h14M-71-20h11M-75-12h15" color={palette.white} opacity={0.55} width={1.8} />
      <HaulTruck />
    </G>
  );
}
