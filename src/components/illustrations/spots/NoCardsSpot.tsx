import { G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Flashcard } from '../parts/Flashcard';
import { Sparkle } from '../parts/Sparkle';
import { StatusBadge } from '../parts/StatusBadge';

export function NoCardsSpot() {
  return (
    <G>
      <Rect
        x={-32}
        y={-40}
        width={64}
        height={80}
        rx={9}
        transform="translate(-16 0) rotate(-16)"
        fill={palette.green}
      />
      <Flashcard transform="translate(6 -2) rotate(6)" />
      <StatusBadge symbol="plus" transform="translate(38 36)" />
      <Sparkle transform="translate(52 -44)" />
    </G>
  );
}
