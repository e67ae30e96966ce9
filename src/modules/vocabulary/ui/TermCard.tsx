import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '@/components';
import type { VocabItem } from '@/lib/api';
import { SPACING } from '@/lib/theme';

import {
  TermEquivalents,
  TermExample,
  TermHeadingRow,
  TermVariants,
  TranslateButton,
  TranslatedDefinition,
} from './TermParts';

/** A row of a `FlashList`. */
export function TermCard({ vocabItem, action }: { vocabItem: VocabItem; action: ReactNode }) {
  const [isTranslated, setIsTranslated] = useRecyclingState(false, [vocabItem.id]);
  const { term, definition } = vocabItem;

  return (
    <Card style={styles.card}>
      <TermHeadingRow vocabItem={vocabItem} />
      <TermEquivalents vocabItem={vocabItem} />
      <Column gap="xs">
        <Text accessibilityLanguage="en">{definition}</Text>
        {isTranslated && <TranslatedDefinition vocabItem={vocabItem} />}
        <TermVariants vocabItem={vocabItem} />
      </Column>
      <TermExample vocabItem={vocabItem} />
      <Row wrap gap="sm">
        <TranslateButton term={term} isTranslated={isTranslated} onChange={setIsTranslated} />
        <Column style={styles.action}>{action}</Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  action: { flexGrow: 1 },
});
