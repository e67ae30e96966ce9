import { Path } from 'react-native-svg';

interface CloudProps {
  transform: string;
  color: string;
  opacity?: number;
}

/** 64 units wide. The origin is the center of the flat base. */
export function Cloud({ transform, color, opacity }: CloudProps) {
  return (
    <Path
      d="M-24 0a8 8 0 0 1 0-16 11 11 0 0 1 13-7 14 14 0 0 1 26 4 10 10 0 0 1 9 3 8 8 0 0 1 0 16z"
      transform={transform}
      fill={color}
      opacity={opacity}
    />
  );
}
