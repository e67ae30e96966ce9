import { StyleSheet } from 'react-native';

import { SPACING, useIsWindowShort } from '@/lib/theme';

import { SpotIllustration } from '../illustrations';
import { Column } from '../layout/Flex';
import { MAX_CHROME_FONT_SCALE } from '../text/font-scale';
import { attachLastWord } from '../text/line-breaks';
import { Text } from '../text/Text';
import type { SpotHeadingProps } from './SpotHeading';

/** In a short window the picture moves beside the text, so that the results under it are visible. */
export function ResultHeading({ illustration, title, message }: SpotHeadingProps) {
  const isWindowShort = useIsWindowShort();
  const align = isWindowShort ? 'left' : 'center';
  return (
    <Column align="center" style={isWindowShort ? styles.horizontal : styles.vertical}>
      <SpotIllustration name={illustration} size={isWindowShort ? 96 : 136} />
      <Column gap="xs" flex={isWindowShort ? 1 : undefined}>
        <Text
          role="heading"
          variant="headlineSmall"
          align={align}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </Text>
        <Text color="muted" align={align}>
          {attachLastWord(message)}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', gap: SPACING.md },
  vertical: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
