import { Circle, G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from '../parts/Stroke';

export function VentilationFanSubject() {
  return (
    <G>
      {/* Duct */}
      <Path d="M-22-78l66 10v48l-66 10z" fill={palette.yellow} />
      <Path d="M-22-24l66-6v10l-66 10z" fill={palette.yellowDark} />
      <Stroke d="M14-72q12 28 0 56M30-70q10 26 0 52" color={palette.yellowDark} width={1.5} />
      <Stroke
        d="M50-58h16a6 6 0 1 0-6-7M50-45h25M50-32h13a6 6 0 1 1-6 7"
        color={palette.blueLight}
        width={2.5}
      />
      {/* Housing and impeller */}
      <Path d="M-50-20h44L2 0h-60z" fill={palette.steelDark} />
      <Circle cx={-28} cy={-45} r={38} fill={palette.steelLight} />
      <Circle cx={-28} cy={-45} r={31} fill={palette.charcoal} />
      {[0, 60, 120, 180, 240, 300].map((angle) => (
        <Path
          key={angle}
          d="M-3-5l-6-21q9-5 18 0L3-5z"
          transform={`translate(-28 -45) rotate(${angle}) skewX(-14)`}
          fill={palette.steel}
        />
      ))}
      <Circle cx={-28} cy={-45} r={9} fill={palette.orange} />
      <Circle cx={-28} cy={-45} r={3} fill={palette.yellowPale} />
    </G>
  );
}
