import { G, Path } from 'react-native-svg';

import { palette } from '../palette';

/** 60 units tall. The origin is the lower tip. */
export function LightningBolt({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M2-60h18L9-39h13L0 0l5-28H-9z" fill={palette.yellowLight} />
      <Path d="M14-60h6L9-39H3zM16-39h6L0 0z" fill={palette.yellow} />
    </G>
  );
}
