import { Circle, G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Flashcard } from '../parts/Flashcard';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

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
      <Circle cx={38} cy={36} r={19} fill={palette.white} />
      <Circle cx={38} cy={36} r={16} fill={palette.yellow} />
      <Stroke d="M38 29v14M31 36h14" color={palette.charcoal} width={4} />
      <Sparkle transform="translate(52 -44)" />
    </G>
  );
}
