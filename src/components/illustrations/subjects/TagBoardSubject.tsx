import { G, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Stroke } from '../parts/Stroke';
import { Tag } from '../parts/Tag';
import { Worker } from '../parts/Worker';

const TAG_ROWS = [
  [palette.green, palette.blue, palette.green, palette.yellow],
  [palette.blue, palette.green, palette.red, palette.green],
];

export function TagBoardSubject() {
  return (
    <G>
      <Stroke d="M-8-20v18M56-20v18" color={palette.steel} width={4} />
      <Rect x={-20} y={-88} width={88} height={70} rx={5} fill={palette.steelDark} />
      <Rect x={-17} y={-85} width={82} height={64} rx={3} fill={palette.steelPale} />
      <Rect x={-17} y={-85} width={82} height={12} rx={3} fill={palette.greenDark} />
      <Stroke d="M8-79h32" color={palette.white} width={2.5} />
      {TAG_ROWS.map((tagColors, rowIndex) =>
        tagColors.map((color, columnIndex) => (
          <Tag
            key={columnIndex}
            transform={`translate(${columnIndex * 19 - 4} ${rowIndex * 24 - 66})`}
            color={color}
          />
        )),
      )}
      <Worker
        transform="translate(-50 0) scale(1.15)"
        pose="pointing"
        skinColor={palette.skinDark}
      />
    </G>
  );
}
