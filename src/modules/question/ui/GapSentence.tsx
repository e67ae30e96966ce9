import { parseGapPrompt } from '@caplamp/domain/lesson';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Strong, Text } from '@/components';
import { useAppTheme, type Tone } from '@/lib/theme';

import { translateGapHint } from '../logic/translate-gap-hint';

/** No-break spaces, because ordinary ones collapse at the end of a line. */
const EMPTY_GAP = '\u00A0'.repeat(14);

interface GapSentenceProps {
  prompt: string;
  answer: string;
  tone: Tone;
  variant: 'titleLarge' | 'titleSmall';
}

export function GapSentence({ prompt, answer, tone, variant }: GapSentenceProps) {
  const { t } = useTranslation('question');
  const { tones } = useAppTheme();
  const { prefix, suffix, hint } = parseGapPrompt(prompt);
  const gapColors = { color: tones[tone].text, backgroundColor: tones[tone].tint };

  return (
    <Column gap="xs">
      <Text role="heading" aria-label={prefix + (answer || t('gap')) + suffix} variant={variant}>
        {prefix}
        <Strong style={[styles.gap, gapColors]}>
          {answer ? `\u00A0${answer}\u00A0` : EMPTY_GAP}
        </Strong>
        {suffix}
      </Text>
      {hint ? <Text color="muted">({translateGapHint(hint, t)})</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  gap: { textDecorationLine: 'underline' },
});
