import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText, type MD3TypescaleKey } from 'react-native-paper';

import { FONT_FAMILIES } from '@/lib/theme';

import { MAX_FONT_SCALE } from './font-scale';
import { attachTrailingNumber } from './line-breaks';
import { useContentColor, type ContentColor } from './use-content-color';

interface TextProps extends NativeTextProps {
  variant?: `${MD3TypescaleKey}`;
  color?: ContentColor;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'bodyLarge',
  color = 'default',
  align = 'left',
  style,
  children,
  ...textProps
}: TextProps) {
  const textColor = useContentColor(color);
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, { color: textColor, textAlign: align }, style]}
      {...textProps}
    >
      {typeof children === 'string' ? attachTrailingNumber(children) : children}
    </PaperText>
  );
}

/** A bold span that inherits size and color from the enclosing `Text`. */
export function Strong({ style, ...textProps }: NativeTextProps) {
  return <NativeText style={[styles.strong, style]} {...textProps} />;
}

const styles = StyleSheet.create({
  // Text in a row wraps only if it can shrink.
  text: { flexShrink: 1 },
  strong: { fontFamily: FONT_FAMILIES.bold },
});
