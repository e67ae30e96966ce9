import { G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from '../parts/Stroke';
import { TrafficCone } from '../parts/TrafficCone';
import { Worker } from '../parts/Worker';

export function RadioOperatorSubject() {
  return (
    <G>
      <Worker transform="translate(-30 2) scale(1.45)" pose="radio" />
      <Stroke d="M-4-82q4 4 2 10" color={palette.green} width={2.2} />
      {/* Speech bubble with waveform */}
      <Path
        d="M20-90h40a10 10 0 0 1 10 10v20a10 10 0 0 1-10 10H22L6-44l4-14v-22a10 10 0 0 1 10-10z"
        fill={palette.greenDark}
      />
      <Stroke
        d="M21-72v4M28.5-77v14M36-82v24M43.5-75v10M51-79v18M58.5-72v4"
        color={palette.white}
        width={3.2}
      />
      <TrafficCone x={44} />
    </G>
  );
}
