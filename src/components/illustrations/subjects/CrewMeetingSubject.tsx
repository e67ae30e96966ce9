import { G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from '../parts/Stroke';
import { Worker } from '../parts/Worker';

export function CrewMeetingSubject() {
  return (
    <G>
      {/* Whiteboard */}
      <Stroke d="M-22-42l-5 41M14-42l5 41" color={palette.steel} width={2.5} />
      <Rect x={-35} y={-88} width={62} height={47} rx={4} fill={palette.steelDark} />
      <Rect x={-32} y={-85} width={56} height={41} rx={2} fill={palette.white} />
      <Stroke d="M-26-76l3 3 5-6M-26-64l3 3 5-6" color={palette.green} width={2.2} />
      <Stroke d="M-12-75h28M-12-63h20M-12-52h24" color={palette.steel} width={2.5} />
      <Worker transform="translate(-56 0) scale(1.15)" pose="pointing" />
      <Worker
        transform="translate(60 -1) scale(-1.05 1.05)"
        skinColor={palette.skinLight}
        hatColor={palette.blueLight}
      />
      <Worker
        transform="translate(32 3) scale(-1.1 1.1)"
        pose="clipboard"
        skinColor={palette.skinDark}
        shirtColor={palette.yellow}
      />
    </G>
  );
}
