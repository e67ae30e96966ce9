import Stamp from 'lucide-react-native/icons/stamp';
import { StyleSheet } from 'react-native';

import { IconDisc, Row } from '@/components';
import { useAppTheme } from '@/lib/theme';

import { BandedSections, FieldGrid, Page, TitleBlock, type DocumentProps } from './DocumentParts';
import { HazardStripes } from './HazardStripes';

export function Permit({ document }: DocumentProps) {
  const { warning } = useAppTheme().tones;
  return (
    <Page style={[styles.page, { backgroundColor: warning.surface, borderColor: warning.graphic }]}>
      <HazardStripes color={warning.graphic} backgroundColor={warning.surface} />
      <Row gap="md">
        <TitleBlock document={document} />
        <IconDisc solid icon={Stamp} tone="warning" />
      </Row>
      <FieldGrid document={document} />
      <BandedSections document={document} bandColor={warning.solid} />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { borderWidth: 2 },
});
