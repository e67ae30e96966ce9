import { Circle, G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Sparkle } from '../parts/Sparkle';
import { StatusBadge } from '../parts/StatusBadge';
import { Stroke } from '../parts/Stroke';
import { Worker } from '../parts/Worker';

export function AllDoneSpot() {
  return (
    <G>
      <Circle cy={-6} r={50} fill={palette.yellowLight} opacity={0.35} />
      <Circle cy={-6} r={38} fill={palette.yellowLight} />
      {/* Summit */}
      <Path d="M-52 46l10-4 6-12h72l6 12 10 4a70 70 0 0 1-104 0z" fill={palette.green} />
      <Path d="M-40 57l14-3 5-9h42l5 9 14 3a70 70 0 0 1-80 0z" fill={palette.greenDark} />
      <Worker transform="translate(0 32) scale(1.4)" pose="cheering" />
      <StatusBadge symbol="check" transform="translate(46 30) scale(0.95)" />
      {/* Confetti */}
      <Sparkle transform="translate(-52 -42) scale(1.4)" />
      <Sparkle transform="translate(54 -40) scale(1.1)" color={palette.green} />
      <Sparkle transform="translate(20 -69) scale(0.9)" />
      <Stroke d="M-26-64l3 5M62-12l5-2" color={palette.blueLight} width={3.5} />
      <Stroke d="M38-57l3-5M-64-12l5 2" color={palette.redLight} width={3.5} />
      <Stroke d="M-54 14l4-3M-4-72v3" color={palette.green} width={3.5} />
    </G>
  );
}
