import { Path } from 'react-native-svg';

import { palette } from '../palette';

export function Sparkle({
  transform,
  color = palette.yellow,
}: {
  transform: string;
  color?: string;
}) {
  return <Path d="M0-7Q1-1 7 0 1 1 0 7-1 1-7 0-1-1 0-7z" transform={transform} fill={color} />;
}
