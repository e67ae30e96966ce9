import { Circle, G } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from './Stroke';

const SYMBOLS = {
  check: { d: 'M-7 0l5 5 9-10', color: palette.white, discColor: palette.green },
  cross: { d: 'M-6-6L6 6M6-6L-6 6', color: palette.white, discColor: palette.steelDark },
  plus: { d: 'M0-7V7M-7 0H7', color: palette.charcoal, discColor: palette.yellow },
};

export function StatusBadge({
  symbol,
  transform,
}: {
  symbol: keyof typeof SYMBOLS;
  transform: string;
}) {
  const { discColor, ...strokeProps } = SYMBOLS[symbol];
  return (
    <G transform={transform}>
      <Circle r={19} fill={palette.white} />
      <Circle r={16} fill={discColor} />
      <Stroke width={4} {...strokeProps} />
    </G>
  );
}
