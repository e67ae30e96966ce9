import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components';
import { RADII, SPACING, useAppTheme } from '@/lib/theme';

import { AudioButton } from './AudioButton';

/** An English phrase with its audio, framed for use inside a card. */
export function PhraseRow({ phrase }: { phrase: string }) {
  const { colors } = useAppTheme();
  const frameStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Row gap="md" style={[styles.frame, frameStyle]}>
      <Column flex={1}>
        <Text variant="titleSmall">{phrase}</Text>
      </Column>
      <AudioButton text={phrase} />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { padding: SPACING.md, borderRadius: RADII.control, borderWidth: 1 },
});
