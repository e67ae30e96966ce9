import { Ellipse, G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Flashcard } from '../parts/Flashcard';
import { Sparkle } from '../parts/Sparkle';
import { Worker } from '../parts/Worker';

export function SearchSpot() {
  return (
    <G>
      {/* Beam of the cap lamp */}
      <Path d="M-30-35l76-11a68 68 0 0 1 2 94z" fill={palette.yellowLight} opacity={0.6} />
      <Flashcard transform="translate(36 -8) scale(0.72) rotate(8)" />
      <Ellipse cx={-38} cy={60} rx={24} ry={4} fill={palette.greenDeep} opacity={0.18} />
      <Worker transform="translate(-40 60) scale(1.6)" skinColor={palette.skinDark} />
      <Sparkle transform="translate(62 -54) scale(1.2)" />
    </G>
  );
}
