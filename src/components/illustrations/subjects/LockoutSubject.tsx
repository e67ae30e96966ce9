import { Circle, G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Padlock } from '../parts/Padlock';
import { Stroke } from '../parts/Stroke';
import { Tag } from '../parts/Tag';
import { WarningSign } from '../parts/WarningSign';
import { Worker } from '../parts/Worker';

export function LockoutSubject() {
  return (
    <G>
      {/* Isolator */}
      <Stroke d="M8-12v10M50-12v10" color={palette.steel} width={5} />
      <Rect x={-6} y={-90} width={70} height={80} rx={6} fill={palette.steelDark} />
      <Rect x={-2} y={-86} width={62} height={72} rx={4} fill={palette.white} />
      <Stroke d="M8-77h.1" color={palette.green} width={6} />
      <Stroke d="M18-77h.1" color={palette.steel} width={6} />
      <WarningSign transform="translate(49 -76) scale(0.5)" />
      <Rect x={10} y={-71} width={28} height={26} rx={4} fill={palette.yellowLight} />
      <Circle cx={24} cy={-58} r={9.5} fill={palette.charcoal} />
      <Stroke d="M17-58h14" color={palette.white} width={4.5} />
      <Padlock transform="translate(24 -29) scale(0.8)" color={palette.red} />
      <Stroke d="M32-46l14 3" color={palette.charcoal} width={1} />
      <Tag transform="translate(46 -43) scale(1.5) rotate(-16)" color={palette.red} />
      <Worker
        transform="translate(-42 0) scale(1.2)"
        pose="pointing"
        skinColor={palette.skinLight}
      />
    </G>
  );
}
