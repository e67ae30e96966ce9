import { MAX_RECORDING_SECONDS } from '@caplamp/domain/common';
import { StyleSheet } from 'react-native';

import { MAX_CHROME_FONT_SCALE, Row, Text } from '@/components';
import { SPACING, useAppTheme } from '@/lib/theme';

import type { CaptureProgress } from '../../data/use-voice-capture';
import { formatDuration, normalizeLevel } from '../../logic/capture';
import { Waveform } from '../Waveform';

const BAR_COUNT = 24;
const MAX_DURATION_MS = MAX_RECORDING_SECONDS * 1000;
const WARNING_DURATION_MS = MAX_DURATION_MS - 10_000;

export function RecordingMeter({ durationMs, levelsDb }: CaptureProgress) {
  const { tones } = useAppTheme();
  const recentLevels = levelsDb.slice(-BAR_COUNT).map(normalizeLevel);
  const emptyLevels = new Array<number>(BAR_COUNT - recentLevels.length).fill(0);
  const isNearLimit = durationMs >= WARNING_DURATION_MS;

  return (
    <Row gap="md" style={styles.meter}>
      <Waveform
        levels={[...emptyLevels, ...recentLevels]}
        color={tones[isNearLimit ? 'warning' : 'success'].graphic}
      />
      <Text
        role="timer"
        variant="labelLarge"
        color={isNearLimit ? 'warning' : 'default'}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.timer}
      >
        {formatDuration(durationMs)} / {formatDuration(MAX_DURATION_MS)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  meter: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
  timer: { fontVariant: ['tabular-nums'] },
});
