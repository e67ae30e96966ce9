import HardHat from 'lucide-react-native/icons/hard-hat';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text } from '@/components';
import { SPACING, useAppTheme } from '@/lib/theme';

import { FieldGrid, Page, TitleBlock, type DocumentProps } from './DocumentParts';

/** Matches the "1. " or "8.2 " at the start of a heading. */
const CLAUSE_NUMBER_PATTERN = /^(\d+(?:\.\d+)*)\.?\s+/;

export function Procedure({ document }: DocumentProps) {
  const solidStyle = { backgroundColor: useAppTheme().tones.info.solid };
  return (
    <Page>
      <Row gap="md" style={[styles.masthead, solidStyle]}>
        <Icon icon={HardHat} color="onSolid" size={32} />
        <TitleBlock document={document} color="onSolid" />
      </Row>
      <FieldGrid document={document} />
      {document.sections.map(({ heading, text }, index) => (
        <Row key={heading} gap="md" align="flex-start">
          <View style={[styles.clauseNumber, solidStyle]}>
            <Text variant="labelMedium" color="onSolid" align="center">
              {CLAUSE_NUMBER_PATTERN.exec(heading)?.[1] ?? index + 1}
            </Text>
          </View>
          <Column flex={1}>
            <Text role="heading" variant="titleSmall">
              {heading.replace(CLAUSE_NUMBER_PATTERN, '')}
            </Text>
            <Text>{text}</Text>
          </Column>
        </Row>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  masthead: { padding: SPACING.md },
  clauseNumber: { minWidth: 30, padding: SPACING.xs },
});
