import { G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Handrail } from '../parts/Handrail';
import { Motor } from '../parts/Motor';
import { Stroke } from '../parts/Stroke';
import { WarningSign } from '../parts/WarningSign';
import { Worker } from '../parts/Worker';

export function TankSubject() {
  return (
    <G>
      <Motor transform="translate(-14 -84) scale(0.55) rotate(90)" />
      {/* Shell */}
      <Rect x={-58} y={-72} width={88} height={69} rx={2} fill={palette.steelPale} />
      <Rect x={8} y={-72} width={22} height={69} fill={palette.steelLight} />
      <Rect x={-51} y={-72} width={7} height={69} fill={palette.white} opacity={0.7} />
      <Rect x={-58} y={-60} width={88} height={7} fill={palette.green} />
      <Stroke d="M-58-38h88M-58-20h88" color={palette.steel} width={1} />
      <Rect x={-62} y={-5} width={96} height={5} rx={1} fill={palette.steelDark} />
      <Handrail x={-56} y={-72} panelCount={7} />
      <WarningSign transform="translate(-20 -32) scale(0.9)" />
      {/* Ladder and outlet */}
      <Stroke
        d="M14-72v66M23-72v66M14-63h9M14-54h9M14-45h9M14-36h9M14-27h9M14-18h9"
        color={palette.yellowDark}
        width={1.5}
      />
      <Stroke d="M-60-16h-5q-6 0-6 6v7" color={palette.steel} width={6} />
      <Worker
        transform="translate(56 0) scale(-0.85 0.85)"
        pose="clipboard"
        skinColor={palette.skinLight}
      />
    </G>
  );
}
