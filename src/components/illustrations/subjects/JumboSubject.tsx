import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Beacon } from '../parts/Beacon';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';
import { Wheel } from '../parts/Wheel';

export function JumboSubject() {
  return (
    <G>
      {/* Booms */}
      <Stroke d="M-6-32l24-26 18-10" color={palette.orangeDark} width={5} />
      <Stroke d="M-6-24l28-4 16-12" color={palette.orange} width={5} />
      {/* Feeds, drifters and drill steels */}
      <Stroke d="M14-71l50-8M18-43h46" color={palette.steelLight} width={4} />
      <Stroke d="M26-77l48-8M30-47h45" color={palette.steelPale} width={1.5} />
      <Stroke d="M17-76l10-1.6M21-48h10" color={palette.red} width={6} />
      <Sparkle transform="translate(73 -85) scale(0.9)" color={palette.yellowLight} />
      <Sparkle transform="translate(73 -47) scale(0.9)" color={palette.yellowLight} />
      {/* Carrier, cable reel and canopy */}
      <Stroke d="M-70-14V-1h-3 6M4-16V-1H1h6" color={palette.steel} width={3} />
      <Circle cx={-60} cy={-41} r={11} fill={palette.steelLight} />
      <Circle cx={-60} cy={-41} r={7} fill={palette.charcoal} />
      <Path d="M-74-14v-24h42l4 5H2l6 8v11z" fill={palette.orange} />
      <Rect x={-74} y={-29} width={76} height={3} fill={palette.white} />
      <Path d="M-33-62h23l5 29h-26z" fill={palette.bluePale} opacity={0.75} />
      <Stroke d="M-32-34l-1-28M-5-33l-5-29" color={palette.orange} width={2.5} />
      <Rect x={-38} y={-66} width={34} height={5} rx={2} fill={palette.orange} />
      <Beacon x={-28} y={-66} color={palette.yellowLight} />
      <Wheel x={-52} radius={12} />
      <Wheel x={-14} radius={12} />
    </G>
  );
}
