import { G } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from './Stroke';

const PANEL_WIDTH = 12;

/** `x` and `y` locate the base of the left post. */
export function Handrail({ x, y, panelCount }: { x: number; y: number; panelCount: number }) {
  const panel = `v-11h${PANEL_WIDTH}v5h${-PANEL_WIDTH}h${PANEL_WIDTH}v6`;
  return (
    <G>
      <Stroke d={`M${x} ${y}${panel.repeat(panelCount)}`} color={palette.yellow} width={1.5} />
      <Stroke d={`M${x} ${y}h${panelCount * PANEL_WIDTH}`} color={palette.steelDeep} width={3} />
    </G>
  );
}
