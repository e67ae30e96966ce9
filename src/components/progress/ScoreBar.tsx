import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getScoreTone, type Tone } from '@/lib/theme';

import { Row } from '../layout/Flex';
import { MAX_FONT_SCALE } from '../text/font-scale';
import { Text } from '../text/Text';
import { ProgressBar } from './ProgressBar';

interface ScoreBarProps {
  label: string;
  /** From 0 to 100, or null when nothing was measured. */
  score: number | null;
  /** Replaces "Not assessed" for a null `score`. */
  emptyLabel?: string;
  /** Defaults to the tone of `score`. */
  tone?: Tone;
}

// Fixed columns keep the bars of adjacent rows aligned.
const LABEL_WIDTH = 84;
const SCORE_WIDTH = 28;

export function ScoreBar({ label, score, emptyLabel, tone }: ScoreBarProps) {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <Row accessible gap="sm">
      <Text variant="bodyMedium" color="muted" style={{ minWidth: LABEL_WIDTH * fontScale }}>
        {label}
      </Text>
      {score === null ? (
        <Text variant="labelMedium" color="muted">
          {emptyLabel ?? t('notAssessed')}
        </Text>
      ) : (
        <>
          <ProgressBar
            progress={score / 100}
            label={label}
            tone={tone ?? getScoreTone(score)}
            style={styles.bar}
          />
          <Text variant="labelMedium" align="right" style={{ minWidth: SCORE_WIDTH * fontScale }}>
            {score}
          </Text>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
});
