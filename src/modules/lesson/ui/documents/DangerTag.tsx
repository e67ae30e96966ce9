import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { Column, Text } from '@/components';
import { RADII, SPACING, useAppTheme } from '@/lib/theme';

import { FieldLines, Page, Paragraphs, type DocumentProps } from './DocumentParts';
import { HazardStripes } from './HazardStripes';

const TAG_WIDTH = 320;

/** The cut corners, the brass eyelet and the cable tie. */
function TagTop() {
  const { colors, tones } = useAppTheme();
  return (
    <View aria-hidden style={styles.top}>
      <Svg width={TAG_WIDTH} height={64}>
        <Path d="M0 64 48 18h224l48 46z" fill={tones.danger.solid} />
        <Circle
          cx={160}
          cy={44}
          r={11}
          fill={colors.surface}
          stroke={colors.highlight}
          strokeWidth={6}
        />
        <Path
          d="M160 42C150 26 148 3 162 3c9 0 11 7 10 14"
          fill="none"
          stroke={tones.neutral.graphic}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

export function DangerTag({ document }: DocumentProps) {
  const { colors, tones } = useAppTheme();
  const dangerStyle = { backgroundColor: tones.danger.solid, borderColor: colors.surface };

  return (
    <View style={styles.tag}>
      <TagTop />
      <Column gap="sm" style={[styles.body, dangerStyle]}>
        <Page style={styles.label}>
          <View style={[styles.signalPanel, { backgroundColor: colors.onSurface }]}>
            <View style={[styles.signalOval, dangerStyle]}>
              <Text role="heading" variant="headlineLarge" color="onSolid" align="center">
                {document.title}
              </Text>
            </View>
          </View>
          <Text variant="headlineSmall" align="center">
            {document.subtitle}
          </Text>
          <FieldLines document={document} />
          <Paragraphs document={document} headingColor="danger" />
        </Page>
        <HazardStripes color={colors.surface} backgroundColor={tones.danger.solid} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { width: TAG_WIDTH, alignSelf: 'center' },
  // The overlap hides the anti-aliased seam between the drawing and the body.
  top: { marginBottom: -1 },
  body: {
    padding: SPACING.sm,
    borderBottomLeftRadius: RADII.control,
    borderBottomRightRadius: RADII.control,
  },
  label: { gap: SPACING.sm, padding: SPACING.md, borderWidth: 0 },
  signalPanel: { padding: SPACING.sm },
  signalOval: { padding: SPACING.xs, borderWidth: 3, borderRadius: '50%' },
});
