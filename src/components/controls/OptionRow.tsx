import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TARGET_SIZES, useAppTheme } from '@/lib/theme';
import { triggerHaptic } from '@/services';

import { IconDisc } from '../content/IconDisc';
import { Column } from '../layout/Flex';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  selected: boolean;
  /** `info` for an answer that is not graded yet, which must not look correct. */
  selectionTone?: 'success' | 'info';
  /** Marks the option after the answer is graded. */
  result?: 'correct' | 'wrong';
  disabled?: boolean;
  onPress: () => void;
}

const RESULT_TONES = { correct: 'success', wrong: 'danger' } as const;

function Indicator({
  selected,
  result,
  color,
}: Pick<OptionRowProps, 'selected' | 'result'> & { color: string }) {
  const { tones } = useAppTheme();

  if (result) {
    const { solid } = tones[RESULT_TONES[result]];
    return (
      <View style={[styles.indicator, { backgroundColor: solid, borderColor: solid }]}>
        <Icon icon={result === 'wrong' ? X : Check} color="onSolid" size={16} />
      </View>
    );
  }

  return (
    <View style={[styles.indicator, { borderColor: selected ? color : tones.neutral.graphic }]}>
      {selected && <View style={[styles.dot, { backgroundColor: color }]} />}
    </View>
  );
}

export function OptionRow({
  label,
  description,
  icon,
  selected,
  selectionTone = 'success',
  result,
  disabled,
  onPress,
}: OptionRowProps) {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const tone = result ? RESULT_TONES[result] : selectionTone;
  const colorStyle =
    selected || result
      ? { backgroundColor: tones[tone].surface, borderColor: tones[tone].text }
      : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  function selectOption() {
    triggerHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={result && `${label}, ${t(`answer.${result}`)}`}
      disabled={disabled}
      onPress={selectOption}
      style={[styles.row, colorStyle]}
    >
      {icon && <IconDisc icon={icon} tone={selected ? 'success' : 'neutral'} size={40} />}
      <Column flex={1}>
        <Text variant="titleSmall">{label}</Text>
        {description ? (
          <Text variant="bodyMedium" color="muted">
            {description}
          </Text>
        ) : null}
      </Column>
      <Indicator selected={selected} result={result} color={tones[tone].text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TARGET_SIZES.primary,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.control,
  },
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.full,
  },
  dot: { width: 12, height: 12, borderRadius: RADII.full },
});
