import type { SafetyViolation } from '@caplamp/domain/safety';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { RADII, SPACING, useAppTheme } from '@/lib/theme';

import { HighlightedText } from './HighlightedText';

interface AnswerBubbleProps {
  transcript: string;
  violation?: SafetyViolation;
}

export function AnswerBubble({ transcript, violation }: AnswerBubbleProps) {
  const { colors, tones } = useAppTheme();
  const colorStyle = violation
    ? { backgroundColor: colors.surface, borderColor: tones.danger.graphic }
    : { backgroundColor: tones.info.solid, borderColor: tones.info.solid };

  return (
    <View style={[styles.bubble, colorStyle]}>
      <Text color={violation ? 'default' : 'onSolid'} accessibilityLanguage="en">
        <HighlightedText text={transcript} span={violation?.span ?? null} />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADII.bubble,
    borderBottomRightRadius: SPACING.xs,
  },
});
