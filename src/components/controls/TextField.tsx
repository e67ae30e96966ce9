import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, RADII, SPACING, TARGET_SIZES, useAppTheme } from '@/lib/theme';

import { InlineError } from '../feedback/InlineError';
import { Column, Row } from '../layout/Flex';
import { MAX_FONT_SCALE } from '../text/font-scale';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Shows the label as the placeholder, for a field whose purpose its surroundings explain. */
  labelHidden?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** A button beside the frame. The error and the counter run under both. */
  sideAction?: ReactNode;
  hint?: string;
  error?: string | null;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const characterCount = [...text.trim()].length;
  return (
    <Text variant="bodySmall" color={characterCount > limit ? 'danger' : 'muted'}>
      {characterCount} / {limit}
    </Text>
  );
}

export function TextField({
  label,
  labelHidden = false,
  icon,
  trailing,
  sideAction,
  hint,
  error,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, tones, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = error ? colors.error : validBorderColor;
  const hasSupportingText = Boolean(error || hint || characterLimit);

  return (
    <Column gap="sm">
      {!labelHidden && (
        <Text aria-hidden variant="labelMedium">
          {label}
        </Text>
      )}
      <Row gap="sm" align="flex-start">
        <Row
          flex={1}
          style={[
            styles.frame,
            { borderColor, backgroundColor: colors.background },
            isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
            icon && styles.frameWithIcon,
          ]}
        >
          {icon && <Icon icon={icon} />}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            placeholder={labelHidden ? label : undefined}
            placeholderTextColor={colors.onSurfaceVariant}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            cursorColor={colors.primary}
            selectionColor={tones.success.graphic}
            keyboardAppearance={dark ? 'dark' : 'light'}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              inputProps.multiline && styles.multiline,
              { color: colors.onSurface },
              style,
            ]}
            {...inputProps}
          />
          {trailing}
        </Row>
        {sideAction}
      </Row>
      {hasSupportingText && (
        <Row gap="md" align="flex-start">
          <Column flex={1}>
            {error ? (
              <InlineError message={error} />
            ) : (
              <Text variant="bodyMedium" color="muted">
                {hint}
              </Text>
            )}
          </Column>
          {characterLimit !== undefined && (
            <CharacterCounter text={inputProps.value} limit={characterLimit} />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.xs, borderWidth: 1, borderRadius: RADII.control },
  frameWithIcon: { paddingLeft: SPACING.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZES.primary - 2,
    padding: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, maxHeight: 176, textAlignVertical: 'top' },
});
