import { Circle, G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { HaulTruck } from '../parts/HaulTruck';
import { LightningBolt } from '../parts/LightningBolt';
import { Stroke } from '../parts/Stroke';
import { TrafficCone } from '../parts/TrafficCone';
import { WarningSign } from '../parts/WarningSign';

export function PowerLineSubject() {
  return (
    <G>
      {/* Pole */}
      <Stroke d="M-44-1v-94" color={palette.yellowDark} width={5} />
      <Stroke d="M-64-84h40M-56-83l12 13 12-13" color={palette.rockLight} width={3} />
      <Stroke d="M-61-87v-4M-27-87v-4" color={palette.white} width={3.5} />
      {/* Intact and fallen conductors */}
      <Stroke d="M-224-94q90 26 163 3Q80-66 224-98" color={palette.steel} width={1.4} />
      <Stroke d="M-27-91Q-18-46 16-51" color={palette.steelDark} width={3.2} />
      <Stroke d="M-27-91Q-18-46 16-51" color={palette.steelPale} width={1.2} />
      <HaulTruck transform="translate(24 0) scale(0.7)" />
      <Circle cx={-4} cy={-54} r={15} fill={palette.yellowPale} opacity={0.4} />
      <Path d="M-4-68l3 9 10-4-6 9 9 5-11 1 1 10-7-8-8 6 3-10-9-4 10-3z" fill={palette.white} />
      <LightningBolt transform="translate(6 -62) scale(0.55) rotate(14)" />
      <WarningSign transform="translate(-44 -38)" />
      <TrafficCone x={-66} />
    </G>
  );
}
