import { G } from 'react-native-svg';

import { palette } from '../palette';
import { Padlock } from '../parts/Padlock';
import { Stroke } from '../parts/Stroke';
import { Tag } from '../parts/Tag';

export function LockedSpot() {
  return (
    <G>
      <Padlock transform="translate(-4 18) scale(2.3)" color={palette.yellow} />
      <Stroke d="M18-24q16 0 22 16" color={palette.steelDark} width={1.8} />
      <Tag transform="translate(40 -8) scale(2) rotate(-18)" color={palette.red} />
    </G>
  );
}
