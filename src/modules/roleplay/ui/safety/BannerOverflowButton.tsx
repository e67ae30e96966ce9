import type { SafetyViolation } from '@caplamp/domain/safety';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, MAX_CHROME_FONT_SCALE, Row, Text, Touchable } from '@/components';
import { RADII, SPACING, TARGET_SIZES, useAppTheme } from '@/lib/theme';

import { listDistinctViolations } from '../../logic/distinct-violations';

interface BannerOverflowButtonProps {
  /** The violations that the banner lists. */
  violations: readonly SafetyViolation[];
  onPress: () => void;
}

/** Floats over the bottom edge of a safety banner that continues below the viewport. */
export function BannerOverflowButton({ violations, onPress }: BannerOverflowButtonProps) {
  const { t } = useTranslation('roleplay');
  const { tones } = useAppTheme();
  const count = listDistinctViolations(violations).length - 1;

  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: tones.danger.solid }]}>
        <Text variant="labelMedium" color="onSolid" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {count > 0 ? t('safety.moreToFix', { count }) : t('safety.moreHelp')}
        </Text>
        <Icon icon={ArrowDown} color="onSolid" size={16} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    minHeight: TARGET_SIZES.minimum,
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  pill: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderRadius: RADII.full },
});
