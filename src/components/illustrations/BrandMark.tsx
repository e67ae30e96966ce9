import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { palette } from './palette';
import { HardHat } from './parts/HardHat';

export function BrandMark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path
          d="M25 4h46a21 21 0 0 1 21 21v33a21 21 0 0 1-21 21H44L26 92q-4 2.5-4-2V78.8A21 21 0 0 1 4 58V25A21 21 0 0 1 25 4z"
          fill={palette.white}
        />
        <HardHat transform="translate(48 66)" />
      </Svg>
    </View>
  );
}
