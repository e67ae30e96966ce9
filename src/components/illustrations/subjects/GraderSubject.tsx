import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Beacon } from '../parts/Beacon';
import { Stroke } from '../parts/Stroke';
import { Wheel } from '../parts/Wheel';

export function GraderSubject() {
  return (
    <G>
      {/* Ripper and engine */}
      <Stroke d="M-66-22l-7 4v10l3 3M-50-46v-12" color={palette.charcoal} width={3} />
      <Path d="M-68-18v-21q0-6 7-7l35-3v31z" fill={palette.yellow} />
      <Stroke d="M-61-39v8M-55-39v8M-49-39v8" color={palette.yellowDark} width={2} />
      {/* Cab */}
      <Path d="M-28-22v-48H0l5 30-5 18z" fill={palette.yellow} />
      <Path d="M-24-66h9v22h-9zM-12-66h9l4 25-4 9h-9z" fill={palette.bluePale} />
      <Rect x={-31} y={-73} width={34} height={4} rx={2} fill={palette.yellowLight} />
      <Beacon x={-22} y={-73} color={palette.orange} />
      {/* Front frame, drawbar and blade */}
      <Stroke d="M18-58v36M26-56l-3 34" color={palette.steelLight} width={2.5} />
      <Stroke d="M54-28L8-21M18-60v10" color={palette.charcoal} width={4} />
      <Path d="M2-44l34-6q9-1 15 6l17 18v11h-9L42-37q-2-3-7-2L2-32z" fill={palette.yellow} />
      <Path d="M-4-18h42q-4 9 2 17H-4q-5-8 0-17z" fill={palette.steelLight} />
      <Path d="M-6-4h44l3 4H-4z" fill={palette.steelDark} />
      <Wheel x={-54} radius={13} />
      <Wheel x={-26} radius={13} />
      <Wheel x={60} radius={13} />
    </G>
  );
}
