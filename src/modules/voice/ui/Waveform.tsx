import { StyleSheet, View } from 'react-native';

import { Row } from '@/components';
import { RADII } from '@/lib/theme';

const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 36;

interface WaveformProps {
  /** One bar for each value from 0 to 1. */
  levels: readonly number[];
  color: string;
}

export function Waveform({ levels, color }: WaveformProps) {
  return (
    <Row aria-hidden flex={1} justify="space-between" style={styles.waveform}>
      {levels.map((level, index) => {
        const height = BAR_WIDTH + level * (MAX_BAR_HEIGHT - BAR_WIDTH);
        return <View key={index} style={[styles.bar, { height, backgroundColor: color }]} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  waveform: { height: MAX_BAR_HEIGHT, overflow: 'hidden' },
  bar: { width: BAR_WIDTH, borderRadius: RADII.full },
});
