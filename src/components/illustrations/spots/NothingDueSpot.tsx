import { G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Flashcard } from '../parts/Flashcard';
import { Sparkle } from '../parts/Sparkle';
import { StatusBadge } from '../parts/StatusBadge';

export function NothingDueSpot() {
  return (
    <G>
      <Rect x={-24} y={-54} width={48} height={40} rx={8} fill={palette.greenDark} />
      <Rect x={-30} y={-46} width={60} height={40} rx={8} fill={palette.green} />
      <Flashcard transform="translate(0 6) scale(1.1)" />
      <StatusBadge symbol="check" transform="translate(36 38) scale(1.15)" />
      <Sparkle transform="translate(-54 -22) scale(1.2)" />
      <Sparkle transform="translate(54 -36) scale(0.9)" />
    </G>
  );
}
