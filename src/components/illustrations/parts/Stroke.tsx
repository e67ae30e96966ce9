import { Path } from 'react-native-svg';

interface StrokeProps {
  d: string;
  color: string;
  width: number;
  opacity?: number;
}

export function Stroke({ d, color, width, opacity }: StrokeProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
