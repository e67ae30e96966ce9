import { G, Path } from 'react-native-svg';

import { palette } from '../palette';

export function Boulder({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M-10-3l6-7 10 2 4 9-5 8-11-1z" fill={palette.rock} />
      <Path d="M-10-3l6-7 10 2-4 8z" fill={palette.rockLight} />
      <Path d="M2 0l8 1-5 8-11-1z" fill={palette.rockDark} />
    </G>
  );
}
