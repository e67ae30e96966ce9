import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme';

import { Column } from '../layout/Flex';
import { ProgressBar } from '../progress/ProgressBar';
import { MAX_CHROME_FONT_SCALE } from '../text/font-scale';
import { Text } from '../text/Text';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';

interface ProgressHeaderProps extends HeaderBarProps {
  title: string;
  /** The step on screen, from 1. */
  current: number;
  total: number;
}

export function ProgressHeader({ title, current, total, ...headerBarProps }: ProgressHeaderProps) {
  const { t } = useTranslation();
  return (
    <HeaderBar {...headerBarProps}>
      <Column flex={1} gap="xs" style={styles.progress}>
        <Text
          role="heading"
          variant="titleSmall"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </Text>
        <ProgressBar
          progress={current / total}
          initialProgress={(current - 1) / total}
          label={t('step', { current, total })}
        />
      </Column>
      <Text
        variant="bodyMedium"
        color="muted"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.counter}
      >
        {current} / {total}
      </Text>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  counter: { paddingHorizontal: SPACING.md, fontVariant: ['tabular-nums'] },
});
