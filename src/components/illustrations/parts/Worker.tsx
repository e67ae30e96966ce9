import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from './Stroke';

const ARM_POSES = {
  standing: { d: 'M-8-43l-4 8v6M8-43l4 8v6', hands: 'M-12-27v1M12-27v1' },
  pointing: { d: 'M-8-43l-6 8 4 5M8-43l9 1 7-5', hands: 'M-9-29v.1M25.5-48l1-.7' },
  radio: { d: 'M-8-43l-6 8 4 5M8-43l8 7-1-8', hands: 'M-9-29v.1M14.5-46v-.6' },
  clipboard: { d: 'M-8-43l-4 9 10 1M8-43l7 8 3-1', hands: 'M1-33h1M19-36v-1' },
  cheering: { d: 'M-8-43l-8-6-3-8M8-43l8-6 3-8', hands: 'M-19.6-59l-.3-1M19.6-59l.3-1' },
};

interface WorkerProps {
  transform: string;
  pose?: keyof typeof ARM_POSES;
  skinColor?: string;
  shirtColor?: string;
  hatColor?: string;
}

/** 64 units tall and facing right. The origin is between the boots. */
export function Worker({
  transform,
  pose = 'standing',
  skinColor = palette.skinMedium,
  shirtColor = palette.orange,
  hatColor = palette.white,
}: WorkerProps) {
  const arms = ARM_POSES[pose];
  return (
    <G transform={transform}>
      {/* Legs and boots */}
      <Path d="M-8.5-27h17L8-3H1.5L0-19-1.5-3H-8z" fill={palette.blueDark} />
      <Path d="M-8.2-12h7.2v2h-7.2zM1-12h7.2v2H1z" fill={palette.steelPale} />
      <Path d="M-8.4-5h7q2 2 1.6 5h-8.6zM1.2-5h7q4 1.5 4 5h-11z" fill={palette.rockDark} />
      {/* Shirt with reflective tape */}
      <Stroke d={arms.d} color={shirtColor} width={5.4} />
      <Path d="M-9-41q0-5.5 6-5.5h6q6 0 6 5.5v15H-9z" fill={shirtColor} />
      <Path d="M-6-46h2.4v10h7.2v-10H6v10h3v2.8H-9V-36h3z" fill={palette.white} opacity={0.9} />
      <Rect x={-9} y={-28} width={18} height={2.6} fill={palette.charcoal} />
      {/* Head and hard hat */}
      <Path d="M-6.5-56h6v7q-6-1-6-7z" fill={palette.rockDark} />
      <Path d="M-4-56H6.6v3q0 4.5-4 5.6v1.4L0-43l-2.6-3v-3q-3-2-1.4-4z" fill={skinColor} />
      <Stroke d="M1-52.6v.2M4.6-52.6v.2" color={palette.black} width={1.3} />
      <Stroke d="M1.6-50q1.2 1 2.4 0" color={palette.black} opacity={0.55} width={0.7} />
      <Path d="M-7.5-56.5a7.5 7.5 0 0 1 15 0h2a1 1 0 0 1 0 2H-7.5a1 1 0 0 1 0-2z" fill={hatColor} />
      <Path
        d="M-7.5-56.5A7.5 7.5 0 0 1 0-64q-4 2.5-4 7.5H9.5a1 1 0 0 1 0 2h-17a1 1 0 0 1 0-2z"
        fill={palette.steelDark}
        opacity={0.35}
      />
      <Stroke d="M-7.5-56.5a7.5 7.5 0 0 1 15 0" color={palette.steel} width={0.5} />
      <Circle cx={5.4} cy={-59.5} r={2.6} fill={palette.charcoal} />
      <Circle cx={5.9} cy={-59.5} r={1.8} fill={palette.yellowLight} />
      {pose === 'radio' && <Path d="M11-53v-6h1.3v6H16v10h-5z" fill={palette.black} />}
      {pose === 'clipboard' && (
        <G>
          <Rect x={4} y={-44} width={14} height={18} rx={1.5} fill={palette.steelDeep} />
          <Rect x={5.5} y={-42} width={11} height={14.5} fill={palette.white} />
          <Stroke d="M8-38.5h6M8-35h6M8-31.5h3" color={palette.green} width={1.2} />
        </G>
      )}
      <Stroke d={arms.hands} color={skinColor} width={4.6} />
    </G>
  );
}
