import { SIGN_IN_CODE_LENGTH } from '@caplamp/domain/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Column, MAX_CHROME_FONT_SCALE, Row, Text } from '@/components';
import { RADII, TARGET_SIZES, useAppTheme } from '@/lib/theme';

import { extractCode } from '../logic/credentials';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One text input lies over the digit cells, so that paste and autofill work as in any field. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps) {
  const { t } = useTranslation('auth');
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : null;

  function getCellStyle(isActive: boolean) {
    const validBorderColor = isActive ? colors.primary : colors.outline;
    return {
      backgroundColor: colors.background,
      borderColor: isInvalid ? colors.error : validBorderColor,
      borderWidth: isActive ? 2 : 1,
    };
  }

  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <Column key={index} flex={1}>
            <Column justify="center" style={[styles.cell, getCellStyle(index === activeIndex)]}>
              <Text
                variant="headlineSmall"
                align="center"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {value.charAt(index)}
              </Text>
            </Column>
          </Column>
        ))}
      </Row>
      {/* No maxLength: it would truncate pasted text before the digits are extracted. */}
      <TextInput
        autoFocus
        aria-label={t('code.label')}
        value={value}
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={dark ? 'dark' : 'light'}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { height: TARGET_SIZES.primary, borderRadius: RADII.control },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
