import { G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from '../parts/Stroke';
import { Tag } from '../parts/Tag';
import { Wheel } from '../parts/Wheel';
import { Worker } from '../parts/Worker';

export function TruckDefectSubject() {
  return (
    <G>
      {/* Chassis and mudguard */}
      <Path d="M-18-34v-32L-3-88h58l15 22v32z" fill={palette.steelDeep} />
      <Path d="M-24-48v-20L-6-95h64l18 27v20h-7v-17L54-86H-2l-15 21v17z" fill={palette.yellow} />
      <Path d="M-6-95h64l2 3H-8z" fill={palette.yellowLight} />
      <Wheel x={26} radius={39} />
      {/* Chocks and out-of-service tag */}
      <Path d="M-14 1l8-18Q0-6 12 1zM66 1l-8-18Q52-6 40 1z" fill={palette.orange} />
      <Stroke d="M56-88l2 12" color={palette.white} width={1.2} />
      <Tag transform="translate(58 -76) scale(1.6) rotate(-10)" color={palette.red} />
      <Worker
        transform="translate(-54 0) scale(1.15)"
        pose="clipboard"
        skinColor={palette.skinDark}
      />
    </G>
  );
}
