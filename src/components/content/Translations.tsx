import type { UiLanguage } from '@caplamp/domain/common';
import { StyleSheet } from 'react-native';

import { LANGUAGE_NAMES, useTranslationLanguages } from '@/lib/i18n';
import { SPACING, useAppTheme } from '@/lib/theme';

import { Column } from '../layout/Flex';
import { Strong, Text } from '../text/Text';

export function Translations({ getText }: { getText: (language: UiLanguage) => string }) {
  const { tones } = useAppTheme();
  const languages = useTranslationLanguages();

  return (
    <Column gap="xs" style={[styles.quote, { borderLeftColor: tones.info.graphic }]}>
      {languages.map((language) => (
        <Text key={language} variant="bodyMedium" color="muted" accessibilityLanguage={language}>
          {languages.length > 1 && <Strong>{LANGUAGE_NAMES[language]}: </Strong>}
          {getText(language)}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { marginVertical: SPACING.xs, paddingLeft: SPACING.sm, borderLeftWidth: 2 },
});
