import { Ellipse, G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Cloud } from '../parts/Cloud';
import { HaulTruck } from '../parts/HaulTruck';
import { LightningBolt } from '../parts/LightningBolt';
import { Stroke } from '../parts/Stroke';

export function LightningSubject() {
  return (
    <G>
      {/* The storm darkens the whole backdrop, so the bolt has contrast on light skies. */}
      <Rect x={-224} y={-120} width={448} height={140} fill={palette.charcoal} opacity={0.6} />
      <Cloud transform="translate(-92 -80) scale(1.7 1.3)" color={palette.steelDeep} />
      <Cloud transform="translate(84 -70) scale(-1.8 1.5)" color={palette.steelDeep} />
      <Stroke
        d="M-48-54l-4 11M-32-52l-4 11M-16-54l-4 11M44-54l-4 11M58-52l-4 11M48-32l-4 11M62-28l-4 11M-62-50l-3 8"
        color={palette.blueLight}
        width={1.8}
      />
      <Ellipse cx={16} rx={20} ry={3} fill={palette.yellowLight} opacity={0.5} />
      <LightningBolt transform="translate(16 0) scale(1.1)" />
      <Cloud transform="translate(-30 -63) scale(1.2 1)" color={palette.steel} />
      <Cloud transform="translate(20 -60) scale(1.55 1.25)" color={palette.steelDark} />
      <HaulTruck transform="translate(-36 0) scale(0.44)" />
      <Stroke d="M6-6l-5-5M27-6l6-5" color={palette.yellowLight} width={2} />
    </G>
  );
}
