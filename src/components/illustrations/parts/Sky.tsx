import { Ellipse, G, Rect } from 'react-native-svg';

export function Sky({ colors }: { colors: { sky: string; haze: string } }) {
  return (
    <G>
      <Rect x={-224} y={-120} width={448} height={140} fill={colors.sky} />
      <Ellipse cy={-20} rx={250} ry={88} fill={colors.haze} opacity={0.45} />
      <Ellipse cy={-20} rx={190} ry={66} fill={colors.haze} />
    </G>
  );
}
