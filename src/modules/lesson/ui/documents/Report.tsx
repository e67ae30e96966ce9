import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useAppTheme } from '@/lib/theme';

import { FieldLines, Page, Paragraphs, TitleBlock, type DocumentProps } from './DocumentParts';

export function Report({ document }: DocumentProps) {
  const { neutral } = useAppTheme().tones;
  return (
    <View style={[styles.clipboard, { backgroundColor: neutral.solid }]}>
      <Page style={styles.page}>
        <TitleBlock document={document} />
        <FieldLines document={document} />
        <Paragraphs document={document} />
      </Page>
      <View
        style={[styles.clip, { backgroundColor: neutral.tint, borderColor: neutral.graphic }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clipboard: {
    marginTop: SPACING.sm,
    padding: SPACING.sm,
    paddingTop: SPACING.lg,
    borderRadius: RADII.control,
  },
  page: { paddingTop: SPACING.xxl },
  clip: {
    position: 'absolute',
    top: -SPACING.sm,
    alignSelf: 'center',
    width: 112,
    height: 34,
    borderWidth: 8,
    borderBottomWidth: 16,
    borderRadius: RADII.small,
  },
});
