import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

const HEIGHT = 16;
/** Enough for the width of a tablet. */
const STRIPE_COUNT = 44;
const STRIPES_PATH = Array.from(
  { length: STRIPE_COUNT },
  (_, index) => `M${index * HEIGHT * 2} 0h${HEIGHT}l-${HEIGHT} ${HEIGHT}h-${HEIGHT}z`,
).join('');

export function HazardStripes({
  color,
  backgroundColor,
}: {
  color: string;
  backgroundColor: string;
}) {
  return (
    <View aria-hidden style={{ backgroundColor }}>
      <Svg width="100%" height={HEIGHT}>
        <Path d={STRIPES_PATH} fill={color} />
      </Svg>
    </View>
  );
}
