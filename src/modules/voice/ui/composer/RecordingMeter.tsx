import { MAX_RECORDING_SECONDS } from '@caplamp/domain/common';
import { StyleSheet } from 'react-native';

import { Column, MAX_CHROME_FONT_SCALE, Row, Text } from '@/components';
import { SPACING, useAppTheme } from '@/lib/theme';

import type { CaptureProgress } from '../../data/use-voice-capture';
import { formatDuration, normalizeLevel } from '../../logic/capture';
import { Waveform } from '../Waveform';

const BAR_COUNT = 24;
const COMPACT_BAR_COUNT = 8;
const MAX_DURATION_MS = MAX_RECORDING_SECONDS * 1000;
const WARNING_DURATION_MS = MAX_DURATION_MS - 10_000;

interface RecordingMeterProps extends CaptureProgress {
  /** Fits beside the microphone. */
  isCompact?: boolean;
}

export function RecordingMeter({ durationMs, levelsDb, isCompact = false }: RecordingMeterProps) {
  const { tones } = useAppTheme();
  const barCount = isCompact ? COMPACT_BAR_COUNT : BAR_COUNT;
  const recentLevels = levelsDb.slice(-barCount).map(normalizeLevel);
  const emptyLevels = new Array<number>(barCount - recentLevels.length).fill(0);
  const isNearLimit = durationMs >= WARNING_DURATION_MS;

  const waveform = (
    <Waveform
      levels={[...emptyLevels, ...recentLevels]}
      color={tones[isNearLimit ? 'warning' : 'success'].graphic}
    />
  );
  const timer = (
    <Text
      role="timer"
      variant={isCompact ? 'labelMedium' : 'labelLarge'}
      color={isNearLimit ? 'warning' : 'default'}
      align="center"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.timer}
    >
      {formatDuration(durationMs)} / {formatDuration(MAX_DURATION_MS)}
    </Text>
  );

  return isCompact ? (
    <Column gap="xs">
      <Row style={styles.compactWaveform}>{waveform}</Row>
      {timer}
    </Column>
  ) : (
    <Row gap="md" style={styles.meter}>
      {waveform}
      {timer}
    </Row>
  );
}

const styles = StyleSheet.create({
  meter: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
  compactWaveform: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  timer: { fontVariant: ['tabular-nums'] },
});
