import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { palette } from './palette';
import { SPOTS } from './spots';

export type SpotIllustrationName = keyof typeof SPOTS;

interface SpotIllustrationProps {
  name: SpotIllustrationName;
  size?: number;
}

export function SpotIllustration({ name, size = 160 }: SpotIllustrationProps) {
  const Spot = SPOTS[name];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-80 -80 160 160">
        {/* The disc is translucent so that it suits both light and dark pages. */}
        <Circle r={70} fill={palette.green} opacity={0.17} />
        <Spot />
      </Svg>
    </View>
  );
}
