import { G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export function ShieldSpot() {
  return (
    <G>
      <Path
        d="M0-58q22 14 46 15v37Q46 40 0 60-46 40-46-6v-37q24-1 46-15z"
        fill={palette.greenDark}
      />
      <Path d="M0-58V60Q-46 40-46-6v-37q24-1 46-15z" fill={palette.green} />
      {/* Speech bubble */}
      <Path
        d="M-17-26h34A11 11 0 0 1 28-15V5a11 11 0 0 1-11 11H0l-14 12V16h-3A11 11 0 0 1-28 5v-20a11 11 0 0 1 11-11z"
        fill={palette.white}
      />
      <Stroke d="M-11-5l8 8 15-16" color={palette.greenDark} width={5.5} />
      <Sparkle transform="translate(58 -44) scale(1.1)" />
      <Sparkle transform="translate(-56 28) scale(0.9)" />
    </G>
  );
}
