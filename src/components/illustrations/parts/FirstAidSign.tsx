import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';

export function FirstAidSign({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Rect x={-12} y={-10} width={24} height={20} rx={3} fill={palette.greenDark} />
      <Path d="M-2.2-6.5h4.4v4.3h4.3v4.4H2.2v4.3h-4.4V2.2h-4.3v-4.4h4.3z" fill={palette.white} />
    </G>
  );
}
