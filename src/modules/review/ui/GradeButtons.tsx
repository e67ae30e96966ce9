import { GRADES, type Grade } from '@caplamp/domain/srs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_CHROME_FONT_SCALE, Row, Text, Touchable } from '@/components';
import { RADII, SPACING, TARGET_SIZES, useAppTheme } from '@/lib/theme';

import { GRADE_TONES } from './grade-tones';

interface GradeButtonsProps {
  onGrade: (grade: Grade) => void;
}

const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE,
};

/** Describes each grade instead of its interval, which SM-2 makes equal for all passing grades. */
export function GradeButtons({ onGrade }: GradeButtonsProps) {
  const { t } = useTranslation('review');
  const { tones } = useAppTheme();

  return (
    <Row gap="sm" align="stretch">
      {GRADES.map((grade) => {
        const tone = GRADE_TONES[grade];
        const label = t(`grades.${grade}`);
        const description = t(`gradeDescriptions.${grade}`);
        return (
          <Touchable
            key={grade}
            aria-label={`${label}, ${description}`}
            onPress={() => onGrade(grade)}
            style={[styles.button, { backgroundColor: tones[tone].tint }]}
          >
            <Text variant="labelLarge" color={tone} {...SINGLE_LINE_PROPS}>
              {label}
            </Text>
            <Text variant="bodySmall" color={tone} {...SINGLE_LINE_PROPS}>
              {description}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TARGET_SIZES.primary,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
});
