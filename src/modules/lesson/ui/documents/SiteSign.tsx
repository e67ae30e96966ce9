import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text } from '@/components';
import { RADII, SPACING, useAppTheme } from '@/lib/theme';

import { FieldLines, Paragraphs, type DocumentProps } from './DocumentParts';
import { HazardStripes } from './HazardStripes';

export function SiteSign({ document }: DocumentProps) {
  const { colors, tones } = useAppTheme();
  const postStyle = [styles.post, { backgroundColor: tones.neutral.graphic }];

  return (
    <View>
      <View
        style={[styles.plate, { backgroundColor: colors.surface, borderColor: colors.onSurface }]}
      >
        <Text
          role="heading"
          variant="headlineSmall"
          color="onSolid"
          align="center"
          style={[styles.panel, { backgroundColor: tones.danger.solid }]}
        >
          {document.title}
        </Text>
        <Row gap="md" style={[styles.panel, { backgroundColor: colors.highlight }]}>
          <Icon icon={TriangleAlert} color="default" size={44} />
          <Text variant="titleMedium">{document.subtitle}</Text>
        </Row>
        <Column gap="md" style={styles.panel}>
          <FieldLines document={document} />
          <Paragraphs document={document} headingColor="danger" />
        </Column>
        <HazardStripes color={colors.onSurface} backgroundColor={colors.highlight} />
      </View>
      <Row justify="space-around">
        <View style={postStyle} />
        <View style={postStyle} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { borderWidth: 4, borderRadius: RADII.card, overflow: 'hidden' },
  panel: { padding: SPACING.md },
  post: { width: 14, height: 28 },
});
