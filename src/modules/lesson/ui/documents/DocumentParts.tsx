import { StyleSheet, View, type ViewProps } from 'react-native';

import { Column, Row, Text } from '@/components';
import type { WorkplaceDocument } from '@/lib/api';
import { SPACING, useAppTheme } from '@/lib/theme';

export interface DocumentProps {
  document: WorkplaceDocument;
}

export function Page({ style, ...viewProps }: ViewProps) {
  const { colors } = useAppTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outline };
  return <View style={[styles.page, colorStyle, style]} {...viewProps} />;
}

export function TitleBlock({ document, color }: DocumentProps & { color?: 'onSolid' }) {
  return (
    <Column style={styles.titleBlock}>
      <Text role="heading" variant="titleMedium" color={color} style={styles.title}>
        {document.title}
      </Text>
      <Text variant="bodyMedium" color={color ?? 'muted'}>
        {document.subtitle}
      </Text>
    </Column>
  );
}

/** Printed labels beside values that are filled in with a blue pen. */
export function FieldLines({ document }: DocumentProps) {
  const { colors } = useAppTheme();
  return (
    <Column>
      {document.fields.map(({ label, value }) => (
        <Row
          key={label}
          accessible
          gap="sm"
          align="baseline"
          style={[styles.fieldLine, { borderColor: colors.outline }]}
        >
          <Text variant="labelMedium" style={styles.label}>
            {label}
          </Text>
          <Text color="info" style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** A ruled form with two boxes to a row. */
export function FieldGrid({ document }: DocumentProps) {
  const borderStyle = { borderColor: useAppTheme().colors.outline };
  return (
    <Row wrap align="stretch" style={[styles.grid, borderStyle]}>
      {document.fields.map(({ label, value }) => (
        <Column key={label} accessible style={[styles.cell, borderStyle]}>
          <Text variant="labelSmall" color="muted" style={styles.title}>
            {label}
          </Text>
          <Text variant="bodyMedium">{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

export function Paragraphs({
  document,
  headingColor,
}: DocumentProps & { headingColor?: 'danger' }) {
  return document.sections.map(({ heading, text }) => (
    <Column key={heading}>
      <Text role="heading" variant="labelMedium" color={headingColor} style={styles.title}>
        {heading}
      </Text>
      <Text>{text}</Text>
    </Column>
  ));
}

export function BandedSections({ document, bandColor }: DocumentProps & { bandColor: string }) {
  return document.sections.map(({ heading, text }) => (
    <Column key={heading} gap="sm">
      <Text
        role="heading"
        variant="labelMedium"
        color="onSolid"
        style={[styles.title, styles.band, { backgroundColor: bandColor }]}
      >
        {heading}
      </Text>
      <Text>{text}</Text>
    </Column>
  ));
}

const styles = StyleSheet.create({
  page: { gap: SPACING.md, padding: SPACING.lg, borderWidth: 1, borderRadius: 4 },
  titleBlock: { flexShrink: 1, flexGrow: 1 },
  title: { textTransform: 'uppercase', letterSpacing: 0.4 },
  fieldLine: { paddingVertical: SPACING.xs, borderBottomWidth: 1 },
  label: { flex: 2 },
  value: { flex: 3 },
  grid: { borderTopWidth: 1, borderLeftWidth: 1 },
  cell: {
    flexBasis: '50%',
    flexGrow: 1,
    padding: SPACING.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
  band: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
