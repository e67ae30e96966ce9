import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Handrail } from '../parts/Handrail';
import { Motor } from '../parts/Motor';
import { Stroke } from '../parts/Stroke';

export function FlotationCellSubject() {
  return (
    <G>
      {[-35, 35].map((x) => (
        <G key={x} transform={`translate(${x} 0)`}>
          <Motor transform="translate(0 -82) scale(0.6) rotate(90)" />
          {/* Cutaway tank with rotor and bubbles */}
          <Path d="M-31-50h62v40L22 0h-44l-9-10z" fill={palette.steelLight} />
          <Path d="M-25-46h50v33l-6 7h-38l-6-7z" fill={palette.blue} />
          <Stroke d="M0-70v56M-9-13H9M-9-16v6M9-16v6" color={palette.steelPale} width={3} />
          <Stroke
            d="M-17-22h.1M-10-32h.1M-19-37h.1M16-24h.1M10-35h.1M19-36h.1"
            color={palette.bluePale}
            opacity={0.85}
            width={4}
          />
          {/* Froth and launder */}
          <Stroke
            d="M-25-52h.1M-13-55h.1M0-53h.1M13-55h.1M25-52h.1"
            color={palette.yellowDark}
            width={13}
          />
          <Stroke d="M-20-52h.1M-7-53h.1M7-52h.1M20-53h.1" color={palette.yellowLight} width={8} />
          <Rect x={-34} y={-50} width={68} height={7} rx={2} fill={palette.steelDark} />
        </G>
      ))}
      <Handrail x={-60} y={-69} panelCount={10} />
    </G>
  );
}
