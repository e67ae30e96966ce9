import { Circle, G } from 'react-native-svg';

import { palette } from '../palette';
import { Flashcard } from '../parts/Flashcard';
import { Stroke } from '../parts/Stroke';

export function NoResultsSpot() {
  return (
    <G>
      <Flashcard transform="translate(-14 -6) scale(1.05) rotate(-8)" />
      <Stroke d="M38 34l16 17" color={palette.yellowDark} width={11} />
      <Circle cx={18} cy={12} r={30} fill={palette.greenDark} />
      <Circle cx={18} cy={12} r={23} fill={palette.bluePale} />
      <Stroke
        d="M11 5a7.5 7.5 0 1 1 11 6.5q-4 2-4 5M18 25v.1"
        color={palette.greenDark}
        width={4.5}
      />
    </G>
  );
}
