import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '@/components';
import { RADII, SPACING, useAppTheme } from '@/lib/theme';

import { FieldLines, Page, TitleBlock, type DocumentProps } from './DocumentParts';

const BINDING_RING_COUNT = 12;

export function ShiftLog({ document }: DocumentProps) {
  const { tones } = useAppTheme();
  return (
    <Page style={styles.page}>
      <Row justify="space-between" style={styles.binding}>
        {Array.from({ length: BINDING_RING_COUNT }, (_, index) => (
          <View key={index} style={[styles.ring, { backgroundColor: tones.neutral.solid }]} />
        ))}
      </Row>
      <TitleBlock document={document} />
      <FieldLines document={document} />
      <Column>
        {document.sections.map(({ heading, text }, index) => (
          <Row
            key={index}
            accessible
            align="stretch"
            style={[styles.entry, { borderColor: tones.info.border }]}
          >
            <View style={[styles.margin, { borderColor: tones.danger.graphic }]}>
              <Text variant="labelLarge" style={styles.time}>
                {heading}
              </Text>
            </View>
            <Text color="info" style={styles.entryText}>
              {text}
            </Text>
          </Row>
        ))}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { marginTop: SPACING.sm },
  binding: { marginTop: -SPACING.xxl },
  ring: { width: 6, height: 20, borderRadius: RADII.full },
  entry: { borderBottomWidth: 1 },
  margin: { paddingVertical: SPACING.sm, paddingRight: SPACING.sm, borderRightWidth: 1 },
  time: { fontVariant: ['tabular-nums'] },
  entryText: { flex: 1, paddingVertical: SPACING.sm, paddingLeft: SPACING.md },
});
