import { G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Boulder } from '../parts/Boulder';
import { Cloud } from '../parts/Cloud';
import { RockPile } from '../parts/RockPile';
import { TrafficCone } from '../parts/TrafficCone';

export function BlastSubject() {
  return (
    <G>
      <Cloud transform="translate(0 -14) scale(1.95 2.4)" color={palette.rockDark} opacity={0.85} />
      <Path
        d="M-22-6l-30-44 26 12-4-40 20 26L2-94l11 42 22-26-6 40 27-12L24-6z"
        fill={palette.orange}
      />
      <Path
        d="M-14-6l-14-26 16 7-2-23 10 11 6-25 6 26 12-11-4 23 16-7L14-6z"
        fill={palette.yellowLight}
      />
      <Cloud transform="translate(-38 0) scale(1)" color={palette.rockLight} />
      <Cloud transform="translate(38 0) scale(-1 1)" color={palette.rockLight} />
      <RockPile transform="translate(0 1) scale(1.1 0.8)" />
      <Boulder transform="translate(-50 -76) scale(0.65)" />
      <Boulder transform="translate(54 -74) scale(0.75) rotate(60)" />
      <Boulder transform="translate(-18 -91) scale(0.4)" />
      <Boulder transform="translate(24 -92) scale(0.45) rotate(30)" />
      <TrafficCone x={-66} />
      <TrafficCone x={66} />
    </G>
  );
}
