import { G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from '../parts/Stroke';
import { WarningSign } from '../parts/WarningSign';
import { Worker } from '../parts/Worker';

export function PermitSubject() {
  return (
    <G>
      {/* Clipboard */}
      <Rect x={-64} y={-90} width={70} height={90} rx={6} fill={palette.blueDark} />
      <Rect x={-59} y={-84} width={60} height={79} rx={3} fill={palette.white} />
      <Rect x={-42} y={-95} width={26} height={13} rx={4} fill={palette.steelDark} />
      {/* Heading, checklist and signature */}
      <WarningSign transform="translate(-47 -70) scale(0.55)" />
      <Stroke d="M-33-69h26" color={palette.charcoal} width={4} />
      <Stroke d="M-52-53l3 3 6-6M-52-41l3 3 6-6" color={palette.green} width={2.6} />
      <Stroke d="M-51-32h7v7h-7z" color={palette.steelDark} width={1.6} />
      <Stroke d="M-35-53h28M-35-41h22M-35-29h26" color={palette.steelLight} width={3} />
      <Stroke d="M-30-12q8-13 7-4t6 0 5 1h6" color={palette.blue} width={1.6} />
      <Worker
        transform="translate(44 0) scale(-1.2 1.2)"
        pose="pointing"
        skinColor={palette.skinDark}
      />
    </G>
  );
}
